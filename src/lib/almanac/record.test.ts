import { hourBranchAt, hourPillar } from '../calendar';
import {
  cautionsOf,
  clashedAges,
  clashedPillar,
  dayRecord,
  dayRecordAt,
  fetusSpiritOf,
  mansionOf,
} from '.';

const summary = (r) => `${r.lunarMonth}/${r.lunarDay} ${r.yearGZ} ${r.monthGZ} ${r.dayGZ}`;
const cautions = (record) => cautionsOf(record).map(({ name }) => name);

it.each([
  ['2024-02-03', '12/24 癸卯 乙丑 丁酉'],
  ['2024-02-04', '12/25 癸卯 丙寅 戊戌'],
  ['1900-01-01', '12/1 己亥 丙子 甲戌'],
  ['2100-12-31', '12/1 庚申 戊子 丁未'],
])('%s is %s', (date, expected) => {
  expect(summary(dayRecord(date))).toBe(expected);
});

it('turns the month for the whole date of its term', () => {
  const months = ['00:00', '11:00', '12:00', '23:30'].map(
    (time) => dayRecordAt(`2022-12-07T${time}`).monthGZ,
  );
  expect(months).toEqual(['壬子', '壬子', '壬子', '壬子']);
});

it('gives the directions, clash and fetus spirit of New Year 2024', () => {
  const record = dayRecord('2024-02-10');
  expect(record).toMatchObject({
    wealthDir: 'NE',
    joyDir: 'NE',
    fortuneDir: 'SE',
    clashZodiac: '狗',
    clashDir: 'S',
    fetusSpirit: '占門棲 房內東',
  });
  expect(clashedPillar(record.dayGZ)).toBe('戊戌');
  expect(fetusSpiritOf(record.dayGZ).direction).toBe('E');
  expect(record.fetusTaboos).toEqual(
    ['門', '雞舍', '依習俗'].map((word) => expect.stringContaining(word)),
  );
});

it('gives one taboo for mortar and mill, and no direction for the centre of the room', () => {
  expect(fetusSpiritOf('庚午').taboos).toHaveLength(2);
  expect(fetusSpiritOf('戊戌')).toMatchObject({ direction: null, printed: '房床棲 房內中' });
});

it('gives the ages of those whom 2027-01-08 clashes with', () => {
  const { dayGZ, lunarYear, clashZodiac } = dayRecord('2027-01-08');
  expect([clashZodiac, clashedPillar(dayGZ), ...clashedAges(dayGZ, lunarYear)]).toEqual([
    '蛇',
    '辛巳',
    26,
    86,
  ]);
});

it('names a term on its date only, and the next one is always later', () => {
  expect(dayRecord('2024-02-03')).toMatchObject({
    solarTerm: undefined,
    nextTermDate: '2024-02-04',
  });
  expect(dayRecord('2024-02-04')).toMatchObject({ solarTerm: '立春', nextTermDate: '2024-02-19' });
  expect(dayRecord('2100-12-31').nextTermDate).toBe('2101-01-05');
});

describe('the 23:00 turn', () => {
  it.each([
    ['2024-02-09T18:00', '12/30 癸卯 丙寅 癸卯', '辛酉'],
    ['2024-02-09T22:59', '12/30 癸卯 丙寅 癸卯', '癸亥'],
    ['2024-02-09T23:00', '12/30 癸卯 丙寅 甲辰', '甲子'],
    ['2024-02-10T00:00', '1/1 甲辰 丙寅 甲辰', '甲子'],
    ['2024-02-03T23:00', '12/24 癸卯 丙寅 戊戌', '壬子'],
    ['2100-12-31T23:59', '12/1 庚申 戊子 戊申', '壬子'],
  ])('%s is %s, hour %s', (clock, expected, hour) => {
    const record = dayRecordAt(clock);
    expect(summary(record)).toBe(expected);
    expect(hourPillar(record.dayGZ, hourBranchAt(Number(clock.slice(11, 13))))).toBe(hour);
  });

  it('takes directions, activities and the mansion from tomorrow, and keeps the deities', () => {
    const late = dayRecordAt('2024-02-09T23:00');
    const { wealthDir, suitable, avoid, fetusSpirit } = dayRecord('2024-02-10');
    expect(late).toMatchObject({
      solarDate: '2024-02-09',
      wealthDir,
      suitable,
      avoid,
      fetusSpirit,
    });
    expect(mansionOf(late).name).toBe('氐');
    expect(late.deityBirthdays).not.toContain('彌勒佛聖誕');
  });

  it('turns 月破 and 歲破 at 23:00, and other cautions at midnight', () => {
    expect(cautions(dayRecordAt('2027-01-02T23:00'))).toContain('月破');
    expect(cautions(dayRecordAt('2027-02-01T23:00'))).toContain('歲破');
    expect(cautions(dayRecordAt('2027-02-02T23:00'))).not.toContain('四絕');
    expect(cautions(dayRecordAt('2027-02-03T23:00'))).toContain('四絕');
  });

  it.each(['2024-02-09T24:00', '2024-02-09', '2024-02-09T23:00Z'])('refuses %s', (clock) => {
    expect(() => dayRecordAt(clock)).toThrow('invalid-date');
  });
});
