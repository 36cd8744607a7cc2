import { ARTICLE, FILLERS, toUnits } from './units';

it('keeps a supplementary-plane character as one unit', () => {
  expect(toUnits('𠝹紙')).toEqual(['𠝹', '纸']);
});

it('drops emoji', () => {
  expect(toUnits('🐍蛇')).toEqual(['蛇']);
});

it.each(['咗', '嘅'])('treats the Cantonese particle %s as a filler', (particle) => {
  expect(FILLERS.has(toUnits(particle)[0])).toBe(true);
});

it.each(['一隻', '两只', '那一條', '個'])('normalises the classifier phrase %s', (phrase) => {
  expect(toUnits(`${phrase}狗`)).toEqual([ARTICLE, '狗']);
});

it.each(['十二年', '20年', '好幾年', '快三十年', '十多年'])(
  'normalises the year count %s',
  (text) => {
    expect(toUnits(text)).toEqual(['多', '年']);
  },
);

it.each(['ten years', '20 years', 'for twenty-five years', 'a few years', 'a year'])(
  'normalises the year count "%s"',
  (text) => {
    expect(toUnits(text)).toEqual(['years']);
  },
);

it.each(['did not know', 'didn’t know'])('normalises the negation in "%s"', (text) => {
  expect(toUnits(text)).toEqual(['not', 'know']);
});
