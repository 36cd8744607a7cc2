import fc from 'fast-check';
import { sampleSutra } from '../../../test/support/sampleSutra';
import { textSizeNear, typeset } from './typeset';

const setup = (columns, more = {}) => ({
  script: 'Hant',
  width: columns * 20,
  size: 20,
  showPinyin: false,
  ...more,
});
const set = (blocks, columns) => {
  const sutra = sampleSutra(blocks);
  return typeset(sutra, setup(columns)).map((line) => ({
    ...line,
    text: sutra.body.Hant.slice(line.start, line.end),
  }));
};
const texts = (lines) => lines.map(({ text }) => text);

describe('prose', () => {
  it('carries a character down rather than open a line with punctuation', () => {
    expect(texts(set([['prose', '山高水長。」月明']], 4))).toEqual(['山高水', '長。」月', '明']);
  });

  it('never ends a line with an opening quotation mark', () => {
    expect(texts(set([['prose', '客問：「山高」']], 4))).toEqual(['客問：', '「山高」']);
  });

  it('gives a character of two UTF-16 units one square', () => {
    expect(texts(set([['prose', '山高𨪏水長']], 3))).toEqual(['山高𨪏', '水長']);
  });

  it('spreads a short line to the margin, but not the last of a paragraph', () => {
    expect(set([['prose', '山高水長。月']], 4).map(({ pitch }) => pitch)).toEqual([30, 20]);
  });
});

describe('verse', () => {
  const poem = [
    ['verse', '「山高月小，　水落石出，'],
    ['verse', '風清雲淡，　夜靜人歸。」'],
  ];

  it('stands in columns, with the opening quotation mark hung outside', () => {
    expect(set(poem, 15).map(({ text, indent }) => [text, indent / 20])).toEqual([
      ['「山高月小，　水落石出，', 1],
      ['風清雲淡，　夜靜人歸。」', 2],
    ]);
  });

  it('breaks between phrases on a narrow page', () => {
    expect(texts(set(poem, 12))).toEqual([
      '「山高月小，',
      '水落石出，',
      '風清雲淡，',
      '夜靜人歸。」',
    ]);
  });

  it('sets four phrases as two and two, never three and one', () => {
    expect(texts(set([['verse', '山高　月小　水落　石出']], 9))).toEqual([
      '山高　月小',
      '水落　石出',
    ]);
  });
});

it('widens the squares for pinyin only in a text that has it', () => {
  const plain = sampleSutra([['prose', '山高水長月明星稀']]);
  const page = setup(9, { showPinyin: true });
  expect(typeset(plain, page)).toMatchObject([{ pinyinSize: 0 }]);
  expect(typeset({ ...plain, pinyin: { 0: 'shān' } }, page)).toMatchObject([
    { start: 0, end: 4, pinyinSize: 13, pitch: 45 },
    { start: 4, end: 8 },
  ]);
});

it('keeps every character, in order and inside the margins, at any size and width', () => {
  const phrase = fc.string({
    unit: fc.constantFrom(...'山高水長𨪏，。「」'),
    minLength: 1,
    maxLength: 30,
  });
  const block = fc.oneof(
    fc.tuple(fc.constantFrom('title', 'byline', 'heading', 'prose'), phrase),
    fc.tuple(
      fc.constant('verse'),
      fc.array(phrase, { minLength: 1, maxLength: 4 }).map((phrases) => phrases.join('　')),
    ),
  );
  fc.assert(
    fc.property(
      fc.array(block, { minLength: 1 }),
      fc.integer({ min: 200, max: 560 }),
      fc.integer({ min: 18, max: 34 }),
      fc.boolean(),
      (blocks, width, size, showPinyin) => {
        const sutra = { ...sampleSutra(blocks), pinyin: {} };
        const lines = typeset(sutra, { script: 'Hant', width, size, showPinyin });
        const characters = lines.map(({ start, end }) => [...sutra.body.Hant.slice(start, end)]);
        expect(characters.flat().filter((character) => character.trim())).toEqual([
          ...sutra.body.Hant.replace(/\s/g, ''),
        ]);
        lines.forEach((line, i) => {
          expect(line.indent).toBeGreaterThanOrEqual(0);
          expect(line.pitch).toBeGreaterThanOrEqual(line.size);
          expect(line.indent + line.pitch * (characters[i].length - 1) + line.size).toBeLessThan(
            width + 0.01,
          );
          expect(line.top).toBe(i && lines[i - 1].top + lines[i - 1].height);
        });
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});

it.each([
  [10, 18],
  [25.3, 26],
  [28.6, 28],
  [66, 34],
])('offers for a size of %d the step %d', (wanted, step) => {
  expect(textSizeNear(wanted)).toBe(step);
});
