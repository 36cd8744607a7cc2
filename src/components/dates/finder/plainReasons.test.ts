import { WORDING } from '@/locales/wording';
import { formatPlainReasons } from './plainReasons';

const WEN = { id: 'wen', sign: '猴', label: 'Wen' };
const HORSE = { id: '馬1', sign: '馬' };
const NO_CLASH = 'Clashes with nobody’s zodiac sign';

const formatInEnglish = (reasons, people = [WEN, HORSE]) =>
  formatPlainReasons({ reasons, record: { clashZodiac: '蛇' } }, people, WORDING.en);

it('gives the yellow path and a lucky officer one sentence', () => {
  const { merits } = formatInEnglish([
    { kind: 'path', spirit: '玉堂', points: 2 },
    { kind: 'officer', officer: '執', points: 1 },
  ]);
  expect(merits).toEqual(['A lucky day by tradition', NO_CLASH]);
});

it('names everyone in harmony with the day in one sentence', () => {
  const { merits } = formatInEnglish([
    { kind: 'relation', relation: '六合', people: [WEN], points: 1 },
    { kind: 'relation', relation: '三合', people: [HORSE], points: 1 },
  ]);
  expect(merits).toEqual(['A good zodiac match for Wen, the Horse', NO_CLASH]);
});

it('lists a flagged clash before milder cautions', () => {
  expect(
    formatInEnglish([
      { kind: 'relation', relation: '害', people: [HORSE], points: -1 },
      { kind: 'caution', caution: '月忌', points: -2 },
      { kind: 'clash', direct: false, people: [WEN], points: 0, flag: true },
    ]),
  ).toEqual({
    merits: [],
    cautions: [
      '⚠ Unlucky for Wen, by zodiac sign',
      'Caution: custom avoids lunar days 5, 14 and 23',
      'A slightly poor zodiac match for the Horse',
    ],
  });
});

it('gives a clashed person no milder verdict as well', () => {
  const { cautions } = formatInEnglish([
    { kind: 'relation', relation: '刑', people: [WEN], points: -1 },
    { kind: 'clash', direct: false, people: [WEN], points: 0, flag: true },
  ]);
  expect(cautions).toEqual(['⚠ Unlucky for Wen, by zodiac sign']);
});

it('names the clashed sign when nobody was checked', () => {
  expect(formatInEnglish([], [])).toEqual({
    merits: [],
    cautions: ['Unlucky for anyone born in a year of the Snake'],
  });
});
