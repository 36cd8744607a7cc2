import fc from 'fast-check';
import { addDays } from '../calendar';
import { DIRECTIONS, TRIGRAM_LINES, TRIGRAMS } from '../directions';
import { attempt } from '../errors';
import { readProfile } from '.';
import { nominalAge, SEXES } from './profile';
import { isNearSpring } from './springYear';
import { starsOfYear } from './stars';
import { sectorsOf, trigramOfYear } from './trigram';

const man = (birthSolar: string, hourBranch?: number, lateZi?: boolean) =>
  readProfile({ birthSolar, hourBranch, lateZi, sex: 'male' });

describe('a reading', () => {
  it('gives a man born at noon on 20 May 1990 his trigram, stars, element and weight', () => {
    expect(man('1990-05-20', 6)).toMatchObject({
      trigram: '坎',
      group: 'east',
      goodDirs: ['SE', 'E', 'S', 'N'],
      badDirs: ['SW', 'NE', 'NW', 'W'],
      scholarDir: 'NW',
      literaryDir: 'SE',
      element: '路旁土',
      colours: ['黃', '棕'],
      supportingColours: ['紅', '紫'],
      lunarBirth: { year: 1990, month: 4, day: 26 },
      boneWeightQian: 46,
    });
  });

  it('gives a woman born in the same hour another trigram', () => {
    const woman = readProfile({ birthSolar: '1990-05-20', hourBranch: 6, sex: 'female' });
    expect(woman).toMatchObject({ trigram: '艮', group: 'west' });
  });

  it.each([
    ['1988-06-01', '大林木', '綠青', '黑藍'],
    ['1986-06-01', '爐中火', '紅紫', '綠青'],
    ['1984-06-01', '海中金', '白金', '黃棕'],
    ['1996-06-01', '澗下水', '黑藍', '白金'],
  ])('colours a birth on %s by %s and the element that feeds it', (date, nayin, own, fed) => {
    const { element, colours, supportingColours } = man(date);
    expect([element, colours.join(''), supportingColours.join('')]).toEqual([nayin, own, fed]);
  });

  it('counts age from one, by lunar years', () => {
    expect(nominalAge({ birthSolar: '1990-05-20' }, 2026)).toBe(37);
    expect(nominalAge({ birthSolar: '2024-02-09' }, 2024)).toBe(2);
  });

  it('refuses what cannot be a birth', () => {
    expect(attempt(() => man('1990-02-30')).error).toBe('invalid-date');
    expect(attempt(() => man('1899-12-31')).error).toBe('out-of-range');
    expect(attempt(() => man('1990-05-20', 12)).error).toBe('unknown-value');
  });

  it('reads any birth in range into eight different directions and a verse', () => {
    const birth = fc.record({
      birthSolar: fc.integer({ min: 0, max: 73_413 }).map((days) => addDays('1900-01-01', days)),
      hourBranch: fc.integer({ min: 0, max: 11 }),
      lateZi: fc.boolean(),
      sex: fc.constantFrom(...SEXES),
    });
    fc.assert(
      fc.property(birth, (each) => {
        const { goodDirs, badDirs, verse } = readProfile(each);
        expect(new Set([...goodDirs, ...badDirs]).size).toBe(8);
        expect(verse?.split('\n')).toHaveLength(4);
      }),
      { seed: 3 },
    );
  });

  it('reads the first and last hours of the range', () => {
    expect(man('1900-01-01', 0)).toMatchObject({
      springYear: 1899,
      sign: '豬',
      boneWeightQian: 9 + 5 + 5 + 16,
    });
    expect(man('2100-12-31', 0, true).boneWeightQian).toBe(8 + 5 + 10 + 16);
  });
});

describe('the turn at 立春, 10:14 on 4 February 1990', () => {
  it('changes the trigram and element between two hours, but not the sign', () => {
    expect(man('1990-02-04', 4)).toMatchObject({
      springYear: 1989,
      trigram: '坤',
      element: '大林木',
      sign: '馬',
    });
    expect(man('1990-02-04', 6)).toMatchObject({ springYear: 1990, trigram: '坎', sign: '馬' });
  });

  it('takes the middle of the hour, and each half of 子 at its own end of the day', () => {
    expect(man('1990-02-04', 5).springYear).toBe(1989);
    expect(man('1990-02-04', 0).springYear).toBe(1989);
    expect(man('1990-02-04', 0, true).springYear).toBe(1990);
  });

  it('gives both readings only for an unknown hour on that very date', () => {
    expect(man('1990-02-04')).toMatchObject({ trigram: '坎', alternative: { trigram: '坤' } });
    expect(man('1990-02-04', 6).alternative).toBeUndefined();
    expect(man('1990-02-03').alternative).toBeUndefined();
  });

  it('counts the days on either side as near', () => {
    const near = [2, 3, 4, 5, 6].filter((day) => isNearSpring(`1990-02-0${day}`));
    expect(near).toEqual([3, 4, 5]);
  });
});

describe('trigrams and stars', () => {
  it.each([
    [2000, '離', '乾'],
    [2004, '坤', '坎'],
  ])('uses the same formula in %i', (year, male, female) => {
    expect(SEXES.map((sex) => trigramOfYear(year, sex))).toEqual([male, female]);
  });

  it.each(TRIGRAMS)('names each sector of %s by the lines that change', (trigram) => {
    // Bottom line first; x marks a line that differs.
    const byChange: Record<string, string> = {
      '--x': '生氣',
      'xx-': '天醫',
      xxx: '延年',
      '---': '伏位',
      '-x-': '絕命',
      '-xx': '五鬼',
      'x-x': '六煞',
      'x--': '禍害',
    };
    for (const { name, direction } of sectorsOf(trigram)) {
      const there = TRIGRAM_LINES[TRIGRAMS[DIRECTIONS.indexOf(direction)]];
      const change = TRIGRAM_LINES[trigram].map((line, at) => (line === there[at] ? '-' : 'x'));
      expect(name).toBe(byChange[change.join('')]);
    }
  });

  it('places 文昌 and 文曲 for each stem, from 甲 in 1984', () => {
    const places = Array.from({ length: 10 }, (_, stem) =>
      starsOfYear(1984 + stem).map(({ branch, direction }) => branch + direction),
    );
    expect(places.map(([scholar]) => scholar).join(' ')).toBe(
      '巳SE 午S 申SW 酉W 申SW 酉W 亥NW 子N 寅NE 卯E',
    );
    expect(places.map(([, literary]) => literary).join(' ')).toBe(
      '亥NW 子N 寅NE 卯E 寅NE 卯E 巳SE 午S 申SW 酉W',
    );
  });
});
