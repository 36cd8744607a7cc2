import { addDays } from '../calendar';
import { LANGUAGES } from '../language';
import { range } from '../numbers';
import { boneTable, readProfile } from '.';
import { hoursReaching, weighBones } from './boneWeight';

describe('bone weight', () => {
  it.each([
    ['an ordinary birth', '1990-05-20', 6, false, [9, 9, 18, 10], 46],
    ['11:30 summer time, entered as 巳', '1990-05-20', 5, false, [9, 9, 18, 16], 52],
    ['day 15 of a leap month as that month', '2023-04-05', 6, false, [12, 7, 10, 10], 39],
    ['day 16 of a leap month as the next', '2023-04-06', 6, false, [12, 18, 8, 10], 48],
    ['early 子 on New Year’s Eve in the old year', '2024-02-09', 0, false, [12, 5, 6, 16], 39],
    ['late 子 on New Year’s Eve in the new year', '2024-02-09', 0, true, [8, 6, 5, 16], 35],
    ['late 子 on a leap 15th as the next month', '2023-04-05', 0, true, [12, 18, 8, 16], 54],
    ['another hour without regard to the late flag', '1990-05-20', 6, true, [9, 9, 18, 10], 46],
  ])('weighs %s', (_, birthSolar, hourBranch, lateZi, addends, total) => {
    const { weighing, boneWeightQian } = readProfile({
      birthSolar,
      hourBranch,
      lateZi,
      sex: 'male',
    });
    expect(Object.values(weighing.addends)).toEqual(addends);
    expect(boneWeightQian).toBe(total);
  });

  it('leaves the date and sign of a late 子 birth alone', () => {
    expect(
      readProfile({ birthSolar: '2024-02-09', hourBranch: 0, lateZi: true, sex: 'male' }),
    ).toMatchObject({
      sign: '兔',
      lunarBirth: { month: 12, day: 30 },
    });
  });

  it('reaches its extremes', () => {
    expect(weighBones({ birthSolar: '1907-06-11', hourBranch: 1 }).least).toBe(21);
    expect(weighBones({ birthSolar: '1918-04-28', hourBranch: 0 }).least).toBe(71);
  });

  it('makes every total from 21 to 71, and never 72', () => {
    const totals = new Set<number>();
    for (const days of range(0, 73_414)) {
      const birthSolar = addDays('1900-01-01', days);
      for (const hourBranch of [0, 1]) totals.add(weighBones({ birthSolar, hourBranch }).least);
    }
    expect([...totals].sort()).toEqual(range(21, 51));
  });

  it('gives a range and no verse when the hour is unknown', () => {
    const { weighing, boneWeightQian, verse } = readProfile({
      birthSolar: '1990-05-20',
      sex: 'male',
    });
    expect([weighing.least, weighing.most, boneWeightQian, verse]).toEqual([
      42,
      52,
      undefined,
      undefined,
    ]);
    expect(hoursReaching(weighing, 46)).toEqual(['卯', '午']);
    expect(hoursReaching(weighing, 47)).toEqual([]);
  });
});

describe('the bone-weight table', () => {
  it.each(LANGUAGES)('has 52 rows in %s, no two sharing a line or an explanation', (language) => {
    const rows = boneTable(language);
    expect(rows.map(({ weightQian }) => weightQian)).toEqual(range(21, 52));
    expect(new Set(rows.flatMap(({ verse }) => verse.split('\n'))).size).toBe(52 * 4);
    expect(new Set(rows.map(({ text }) => text)).size).toBe(52);
  });

  it.each(['zh-Hant', 'zh-Hans'] as const)(
    'has four lines of seven characters in %s',
    (language) => {
      for (const { verse } of boneTable(language)) {
        expect(`${verse}\n`).toMatch(/^(\p{Script=Han}{7}，\n\p{Script=Han}{7}。\n){2}$/u);
      }
    },
  );
});
