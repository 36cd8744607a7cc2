import { compose } from './compose';

function composed(source, { corrections = [], body, ...text } = {}) {
  const file = { name: 'sample', body: body ?? { from: 1, to: 999 }, corrections };
  return compose(
    {
      id: 'heart',
      title: ['山經'],
      byline: ['某譯'],
      script: 'Hant',
      layout: { format: 'lines' },
      files: [file],
      ...text,
    },
    { sample: source },
  );
}
const blocks = (sutra, script = 'Hant') =>
  sutra.blocks
    .slice(2)
    .map(({ kind, start, end }) => `${kind} ${sutra.body[script].slice(start, end)}`);

it('puts the title and translator before the body lines, and drops the rest', () => {
  const sutra = composed('front matter\n雲起。\n \n風來。\nlicence', { body: { from: 2, to: 4 } });
  expect(sutra.body).toEqual({
    Hant: '山經\n某譯\n雲起。\n風來。',
    Hans: '山经\n某译\n云起。\n风来。',
  });
});

it('reads headings and verse out of Markdown, and leaves no markup', () => {
  const source =
    '### 山品第一\n\n<a name="x"></a>客问：“山高？”\n\n&nbsp;&nbsp;山高，&nbsp;&nbsp;水长。\n甲将　　乙将';
  expect(blocks(composed(source, { script: 'Hans' }))).toEqual([
    'heading 山品第一',
    'prose 客問：「山高？」',
    'verse 山高，　水長。',
    'verse 甲將　乙將',
  ]);
});

it('knows a plain section heading from a sentence', () => {
  expect(blocks(composed('山高水長分第十二\n此為山高分第一。'))).toEqual([
    'heading 山高水長分第十二',
    'prose 此為山高分第一。',
  ]);
});

it('leaves a Traditional source exactly as it is', () => {
  expect(blocks(composed('后云千里，群峰若干。'))).toEqual(['prose 后云千里，群峰若干。']);
});

it('joins wrapped lines and numbers the chapters after the preface', () => {
  const source = ['山高\n水長\n。', ...Array(21).fill('月明。')].join('\n\n');
  const all = blocks(composed(source, { layout: { format: 'wrapped-chapters' } }));
  expect(all.slice(0, 4)).toEqual([
    'heading 經序',
    'prose 山高水長。',
    'heading 第一章',
    'prose 月明。',
  ]);
  expect([20, 22, 40, 42].map((i) => all[i])).toEqual([
    'heading 第十章',
    'heading 第十一章',
    'heading 第二十章',
    'heading 第二十一章',
  ]);
});

describe('corrections', () => {
  const correction = { line: 2, from: '凤', to: '风', count: 2 };

  it('apply to their own line, before the conversion', () => {
    const sutra = composed('凤来。\n凤起凤止。', { script: 'Hans', corrections: [correction] });
    expect(blocks(sutra)).toEqual(['prose 鳳來。', 'prose 風起風止。']);
  });

  it('are refused when they do not fit', () => {
    expect(() => composed('凤来。\n凤起。', { corrections: [correction] })).toThrow(
      'sample:2 has "凤" 1 times, not 2',
    );
  });
});

describe('pinyin', () => {
  const source = 'shān gāo。 shuǐ\n山 高。 水\n\ncháng 。yuè。\n長。月。'.normalize('NFD');

  it('lands on its own character, composed', () => {
    const sutra = composed(source, { layout: { format: 'pinyin-prose', paragraphsAt: [3] } });
    expect(blocks(sutra)).toEqual(['prose 山高。水長。', 'prose 月。']);
    expect(
      Object.entries(sutra.pinyin).map(([at, syllable]) => sutra.body.Hant[at] + syllable),
    ).toEqual(['山shān', '高gāo', '水shuǐ', '長cháng', '月yuè']);
  });

  it('sets a mantra a phrase to a line, whatever its line breaks', () => {
    const sutra = composed(source, { layout: { format: 'pinyin-verse', runOn: [3] } });
    expect(blocks(sutra)).toEqual(['verse 山高。', 'verse 水長。月。']);
  });

  it('is refused when a syllable is missing', () => {
    expect(() => composed('shān\n山高', { layout: { format: 'pinyin-verse', runOn: [] } })).toThrow(
      '1 pinyin syllables for 2 characters',
    );
  });
});
