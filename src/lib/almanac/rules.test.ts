import { DAY_ACTIVITIES } from '@/data/generated/dayActivities';
import { addDays } from '../calendar';
import { range } from '../numbers';
import {
  ACTIVITIES,
  cautionsOf,
  commonFirst,
  dayRecord,
  DEITIES,
  deityDaysFrom,
  festivalsOf,
  hoursOf,
  isPardonDay,
  mansionOf,
  nextDeityDay,
  officerOf,
  pathOf,
  pengzuOf,
} from '.';
import { spiritsOf } from './daySpirits';

const year2027 = range(0, 365).map((day) => dayRecord(addDays('2027-01-01', day)));
const daysOf2027 = (test) => year2027.filter(test).map(({ solarDate }) => solarDate.slice(5));
const caution = (record, name) => cautionsOf(record).find((found) => found.name === name);

describe('activities', () => {
  it('holds the whole table', () => {
    const suitable = DAY_ACTIVITIES.flatMap((cell) => cell[2]);
    const avoid = DAY_ACTIVITIES.flatMap((cell) => cell[3]);
    const count = (words, word) => words.filter((each) => each === word).length;
    expect([DAY_ACTIVITIES.length, suitable.length, avoid.length]).toEqual([720, 8539, 3101]);
    expect([count(suitable, '嫁娶'), count(avoid, '嫁娶')]).toEqual([245, 250]);
    expect(['諸事不宜', '餘事勿取'].map((word) => count([...suitable, ...avoid], word))).toEqual([
      77, 173,
    ]);
    expect(new Set(ACTIVITIES).size).toBe(111);
    expect(new Set([...suitable, ...avoid])).toEqual(
      new Set([...ACTIVITIES, '諸事不宜', '餘事勿取']),
    );
    expect(ACTIVITIES.filter((word) => !suitable.includes(word))).toEqual([
      '乘船',
      '詞訟',
      '探病',
      '行喪',
    ]);
    expect(
      DAY_ACTIVITIES.filter(([, , good, bad]) => good.some((word) => bad.includes(word))),
    ).toEqual([]);
  });

  it('keeps the order of the table, and can put common ones first', () => {
    const { suitable, avoid } = dayRecord('2024-02-11');
    expect(suitable.join(' ')).toBe('作灶 解除 平治道塗');
    expect(avoid.join(' ')).toBe('栽種 出行 祈福 行喪 納畜 安葬 安門 伐木 作樑 牧養');
    expect(commonFirst(avoid).join(' ')).toBe('出行 祈福 安葬 栽種 行喪 納畜 安門 伐木 作樑 牧養');
  });

  it('lifts the markers into flags', () => {
    expect(dayRecord('2025-12-15')).toMatchObject({
      suitable: ['破屋', '壞垣', '祭祀', '沐浴'],
      avoid: [],
      poorDay: true,
      nothingElse: true,
    });
    expect(dayRecord('2025-05-16')).toMatchObject({ avoid: [], poorDay: false });
  });
});

describe('officers, paths, mansions and hours', () => {
  const newYear = dayRecord('2024-02-10');

  it('repeats the officer when the month turns', () => {
    expect(['2024-02-03', '2024-02-04', '2024-02-10'].map(dayRecord).map(officerOf)).toEqual([
      '成',
      '成',
      '滿',
    ]);
  });

  it('reads New Year 2024', () => {
    const yellow = hoursOf(newYear.dayGZ).filter((hour) => hour.yellow);
    expect(pathOf(newYear.monthGZ, newYear.dayGZ)).toEqual({ spirit: '金匱', yellow: true });
    expect(yellow.map(({ branch }) => branch).join('')).toBe('寅辰巳申酉亥');
    expect(mansionOf(newYear)).toMatchObject({ name: '氐', lucky: false });
    expect(pengzuOf(newYear.dayGZ)).toEqual(['甲不開倉財物耗散', '辰不哭泣必主重喪']);
  });

  it('does not call a yellow hour good when it breaks the day', () => {
    expect(hoursOf(dayRecord('2027-02-14').dayGZ)[6]).toMatchObject({
      branch: '午',
      yellow: true,
      breaksDay: true,
      good: false,
      clashZodiac: '鼠',
      clashDir: 'N',
    });
  });

  it('lets 2025-12-15 be both yellow and 月破', () => {
    const record = dayRecord('2025-12-15');
    expect(pathOf(record.monthGZ, record.dayGZ)).toEqual({ spirit: '司命', yellow: true });
    expect(caution(record, '月破').level).toBe('strong');
  });

  it('finds the six 天赦 days of 2027', () => {
    expect(daysOf2027(isPardonDay)).toEqual(['02-28', '04-29', '05-15', '07-14', '09-26', '12-11']);
  });

  it('spells the spirits in Traditional characters', () => {
    const { lucky, unlucky } = spiritsOf(dayRecord('2027-01-08'));
    expect(lucky.join(' ')).toBe('陰德 王日 驛馬 天后 時陰 生氣 益後 明堂');
    expect(unlucky.join(' ')).toBe('月厭 地火 重日');
  });
});

describe('cautions', () => {
  it.each([
    ['月破', '01-03', 'strong'],
    ['歲破', '02-02', 'strong'],
    ['歲破', '02-15', 'strong'],
    ['四離', '03-20', 'strong'],
    ['四絕', '02-03', 'strong'],
    ['楊公忌', '02-18', 'mild'],
    ['三娘煞', '01-14', 'mild'],
    ['月忌', '01-12', 'mild'],
  ])('has %s on 2027-%s, and not the day after', (name, day, level) => {
    expect(caution(dayRecord(`2027-${day}`), name).level).toBe(level);
    expect(caution(dayRecord(addDays(`2027-${day}`, 1)), name)).toBeUndefined();
  });

  it('marks the ghost month, and its leap month without 楊公忌', () => {
    const days = daysOf2027((record) => caution(record, '鬼月'));
    expect([days[0], days.at(-1), days.length]).toEqual(['08-02', '08-31', 30]);
    const leapSeventh = dayRecord('2006-08-24');
    expect(caution(leapSeventh, '鬼月')).toBeDefined();
    expect(caution(leapSeventh, '楊公忌')).toBeUndefined();
  });

  it('knows which activities each concerns', () => {
    const words = ['嫁娶', '入宅', '出行', '安葬', '掃舍', '破屋', '祭祀'];
    const concerned = (date, name) => words.filter(caution(dayRecord(date), name).concerns);
    expect(concerned('2027-01-03', '月破')).toEqual(['嫁娶', '入宅', '出行', '安葬']);
    expect(concerned('2027-03-20', '四離')).toEqual(['嫁娶', '入宅', '出行']);
    expect(concerned('2027-01-14', '三娘煞')).toEqual(['嫁娶']);
  });
});

describe('festivals and deities', () => {
  const deities = (date) => dayRecord(date).deityBirthdays.join();

  it.each([
    ['2025-01-27', ['小年夜']],
    ['2025-01-28', ['除夕']],
    ['2024-02-09', ['除夕']],
    ['2025-01-29', ['春節']],
    ['2025-04-04', ['清明']],
    ['2021-12-21', ['冬至']],
    ['2012-01-01', ['臘八', '元旦']],
    ['2009-05-28', ['端午']],
    ['2009-06-27', []],
  ])('%s has %j', (date, festivals) => {
    expect(festivalsOf(dayRecord(date))).toEqual(festivals);
  });

  it('keeps a deity day out of the leap month', () => {
    expect(deities('2025-07-13')).toContain('觀');
    expect(deities('2025-08-12')).toBe('');
  });

  it('moves day 30 to day 29 in a short month only', () => {
    expect(deities('2025-09-21')).toContain('地藏');
    expect(deities('2025-09-20')).not.toContain('地藏');
    expect(deities('2026-09-10')).toContain('地藏');
  });

  it('puts major deities first, and lists each of the 153 once in a lunar year', () => {
    expect(deities('2024-02-10')).toBe('彌勒佛聖誕,元始天尊萬壽');
    const listed = deityDaysFrom('2025-01-29', 383).flatMap((day) => day.deities);
    expect(listed).toHaveLength(153);
    expect(new Set(listed)).toEqual(new Set(DEITIES));
  });

  it('looks ahead no further than the tables go', () => {
    expect(nextDeityDay('2027-01-08').date).toBe('2027-01-15');
    expect(nextDeityDay('2100-12-31')).toBeUndefined();
    expect(deityDaysFrom('2100-12-31', 30)).toEqual([]);
  });
});
