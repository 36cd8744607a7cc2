import fc from 'fast-check';
import { isAligned, mountainAt, sectorAt, turnBetween, wholeDegrees } from '.';

it.each([
  [7.4, '子', 'N'],
  [7.5, '癸', 'N'],
  [22.5, '丑', 'NE'],
  [265, '酉', 'W'],
  [337.5, '壬', 'N'],
  [352.5, '子', 'N'],
  [360, '子', 'N'],
  [-90, '酉', 'W'],
])('puts %d° in %s, %s', (heading, mountain, sector) => {
  expect([mountainAt(heading), sectorAt(heading)]).toEqual([mountain, sector]);
});

it('has the branches every 30°, the stems beside the cardinal ones, and trigrams in the corners', () => {
  const named = (headings: number[]) => headings.map(mountainAt).join('');
  expect(named(Array.from({ length: 12 }, (_, hour) => hour * 30))).toBe(
    '子丑寅卯辰巳午未申酉戌亥',
  );
  expect(named([75, 105, 165, 195, 255, 285, 345, 15])).toBe('甲乙丙丁庚辛壬癸');
  expect(named([45, 135, 225, 315])).toBe('艮巽坤乾');
});

it('refuses a heading that is not a number', () => {
  expect(() => mountainAt(NaN)).toThrow('unknown-value');
});

it('never shows degrees that belong to another mountain', () => {
  fc.assert(
    fc.property(fc.nat(35_999), (hundredths) => {
      const shown = wholeDegrees(hundredths / 100);
      expect(shown).toBeLessThan(360);
      expect(mountainAt(shown)).toBe(mountainAt(hundredths / 100));
    }),
    { seed: 24, numRuns: 1000, examples: [[750], [749], [35_950]] },
  );
});

it('turns the short way', () => {
  expect([turnBetween(265, 225), turnBetween(350, 45), turnBetween(10, 315)]).toEqual([
    -40, 55, -55,
  ]);
});

it('locks at the sector’s edge, and lets go only well past it', () => {
  let locked = false;
  const states = [30, 23, 22, 23, 22, 27, 28, 23, 338].map(
    (heading) => (locked = isAligned(heading, 'N', locked)),
  );
  expect(states).toEqual([false, false, true, true, true, true, false, false, true]);
});
