import fc from 'fast-check';
import { sampleSutra } from '../../../test/support/sampleSutra';
import { chaptersOf, indexAtOffset, percentRead, placeAt } from './place';
import { typeset } from './typeset';

const sutra = sampleSutra([['prose', '山高水長月明星稀風清'.repeat(30)]]);
const linesAt = (size, width = 220) =>
  typeset(sutra, { script: 'Hant', width, size, showPinyin: false });

describe('the place, on lines of ten characters and 40 points', () => {
  it.each([
    ['an overscroll at the top', -30, 0],
    ['a line with only its leading cut off', 85, 20],
    ['the line after one cut through', 95, 30],
    ['the end of the text from its last line', 29 * 40, 300],
    ['the end of the text past its last line', 5000, 300],
  ])('is %s', (_, y, offset) => {
    expect(placeAt(linesAt(22), y, 150)).toBe(offset);
  });

  it('opens on the last line when the text has become shorter', () => {
    expect(indexAtOffset(linesAt(22), 9999)).toBe(29);
  });
});

it('holds the place through any change of size or width', () => {
  fc.assert(
    fc.property(
      fc.nat(250),
      fc.integer({ min: 18, max: 34 }),
      fc.integer({ min: 200, max: 560 }),
      (saved, size, width) => {
        const lines = linesAt(size, width);
        const line = lines[indexAtOffset(lines, saved)];
        expect(line.start <= saved && saved < line.end).toBe(true);
        expect(placeAt(lines, line.top - 0.4, saved)).toBe(saved);
        expect(placeAt(lines, line.top + 0.4, saved)).toBe(saved);
      },
    ),
    { seed: 7 },
  );
});

it.each([
  [0, 0],
  [1, 1],
  [500, 50],
  [999, 99],
  [1000, 100],
  [1200, 100],
])('counts %d of 1,000 characters as %d per cent', (offset, percent) => {
  expect(percentRead(offset, 1000)).toBe(percent);
});

it('lists chapters with their first words, in the chosen script', () => {
  const text = sampleSutra([
    ['title', '山經', '山经'],
    ['heading', '雲品', '云品'],
    ['prose', '雲起。', '云起。'],
    ['heading', '風品', '风品'],
    ['verse', '風來　風去', '风来　风去'],
  ]);
  expect(chaptersOf(text, 'Hans')).toEqual([
    { start: 3, title: '云品', opening: '云起。…' },
    { start: 10, title: '风品', opening: '风来　风去…' },
  ]);
});
