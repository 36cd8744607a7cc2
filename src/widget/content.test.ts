import fc from 'fast-check';
import { Solar } from 'lunar-typescript';
import { LANGUAGES } from '@/lib/language';
import { getWidgetContent } from './content';

const PROPERTY_OPTIONS = { seed: 12, numRuns: 300 };
const wallClockArbitrary = fc
  .date({
    min: new Date('1900-01-01T00:00Z'),
    max: new Date('2100-12-31T23:59Z'),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString().slice(0, 16));

it('matches the wealth direction of lunar-typescript, using the next day from 23:00', () => {
  const property = fc.property(wallClockArbitrary, (now) => {
    const [year, month, day, hour] = now.split(/\D/).map(Number);
    const lunar = Solar.fromYmd(year, month, day)
      .next(hour === 23 ? 1 : 0)
      .getLunar();
    expect(getWidgetContent(now, 'zh-Hans').small.direction).toBe(lunar.getDayPositionCaiDesc());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('fills every placeholder in every language', () => {
  const property = fc.property(
    wallClockArbitrary,
    fc.constantFrom(...LANGUAGES),
    (now, language) => {
      const json = JSON.stringify(getWidgetContent(now, language), (_, value) => value ?? null);
      expect(json).not.toMatch(/\{\{|undefined|null/);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['zh-Hant', '閏二月初一'],
  ['zh-Hans', '闰二月初一'],
  ['en', 'Leap Month 2, Day 1'],
])('names a leap month in %s', (language, expected) => {
  const { lunarDate } = getWidgetContent('2023-03-22T12:00', language).small;
  expect(lunarDate.replace(/\u00a0/g, ' ')).toBe(expected);
});

it('counts the activities that do not fit', () => {
  const expected = Solar.fromYmd(2024, 2, 13).getLunar().getDayYi();
  const { text, overflow } = getWidgetContent('2024-02-13T12:00', 'zh-Hans').suitable;
  const visibleNames = text.split(' ');
  expect(expected).toEqual(expect.arrayContaining(visibleNames));
  expect(overflow).toBe(`+${expected.length - visibleNames.length}`);
});

it('shows the next day’s activities from 23:00', () => {
  const { suitable, avoid } = getWidgetContent('2024-02-10T12:00', 'zh-Hant');
  expect(getWidgetContent('2024-02-09T22:59', 'zh-Hant')).not.toMatchObject({ suitable, avoid });
  expect(getWidgetContent('2024-02-09T23:00', 'zh-Hant')).toMatchObject({ suitable, avoid });
});

it('shows the warning for a day that suits nothing', () => {
  expect(Solar.fromYmd(2024, 2, 12).getLunar().getDayJi()).toEqual(['诸事不宜']);
  expect(getWidgetContent('2024-02-12T12:00', 'zh-Hans').avoid.text).toBe('诸事不宜');
});

it.each(['1899-12-31T23:30', '2101-01-01T00:00'])('returns a message for %s', (now) => {
  expect(getWidgetContent(now, 'en')).toMatchObject({ kind: 'message', title: 'Check the date' });
});
