import { join } from 'node:path';
import { openSync } from 'fontkit';
import { SUTRA_IDS } from '@/data/sutras';
import { SCRIPTS, typeset } from '@/lib/sutras';
import shelf from '../../assets/generated/sutras';
import { MANIFEST } from './manifest';
import { faceFile } from './modules';

const han = (text) => text.match(/\p{Script=Han}/gu);
const linesOf = ({ blocks, body }, script, ...kinds) =>
  blocks
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ start, end }) => body[script].slice(start, end));

function checkRealTexts() {
  const sutras = {};
  const everything = (script) =>
    Object.values(sutras)
      .map(({ body }) => body[script])
      .join('\n');

  beforeAll(async () => {
    for (const { id, load } of shelf.entries) sutras[id] = (await load()).default;
  });

  it('are all nine', () => {
    expect(Object.keys(sutras)).toEqual(SUTRA_IDS);
    expect(SUTRA_IDS).toHaveLength(9);
  });

  describe.each(MANIFEST)('$id', ({ id, script, layout, expected }) => {
    it('opens and closes as its source does', () => {
      const characters = han(linesOf(sutras[id], script, 'prose', 'verse').join(''));
      expect(characters.slice(0, 12).join('')).toBe(expected.opening);
      expect(characters.slice(-12).join('')).toBe(expected.closing);
    });

    it('has every character, at the same offset in both scripts', () => {
      const shapeOf = (each) =>
        sutras[id].body[each]
          .replace(/\p{Script=Han}/gu, (character) => String(character.length))
          .replace(/\p{P}/gu, '.');
      expect(han(linesOf(sutras[id], script, 'prose', 'verse').join(''))).toHaveLength(
        expected.characters,
      );
      expect(shelf.entries.find((entry) => entry.id === id).characters).toBe(expected.characters);
      expect(shapeOf('Hans')).toBe(shapeOf('Hant'));
    });

    it('has all its sections', () => {
      const kind = layout.format === 'pinyin-verse' ? 'verse' : 'heading';
      const sections = linesOf(sutras[id], 'Hant', kind).filter((line) => line !== '經序');
      expect(Math.max(1, sections.length)).toBe(expected.sections);
    });

    it('holds only characters and Chinese punctuation', () => {
      const { Hant, Hans } = sutras[id].body;
      expect(Hant.match(/[^\p{Script=Han}，。、；：？！「」『』《》—\u3000\n]/gu)).toBeNull();
      expect(Hans.match(/[^\p{Script=Han}，。、；：？！“”‘’《》—\u3000\n]/gu)).toBeNull();
    });

    it.each([
      [272, 34],
      [342, 22],
      [512, 18],
    ])('is set whole on a page %d wide at size %d', (width, size) => {
      const text = sutras[id].body.Hant;
      const lines = typeset(sutras[id], { script: 'Hant', width, size, showPinyin: true }).map(
        ({ start, end }) => text.slice(start, end),
      );
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(lines.filter((line) => /^[，。、；：？！」』]|[「『]$/.test(line))).toEqual([]);
    });
  });

  it('have a syllable over each character of the Heart Sutra and the mantra, and no others', () => {
    const annotated = Object.values(sutras).filter(({ pinyin }) => pinyin);
    const [heart, mantra] = annotated.map(({ pinyin, body }) =>
      Object.entries(pinyin).map(([at, syllable]) => body.Hant[at] + syllable),
    );
    expect(annotated.map(({ id }) => id)).toEqual(['heart', 'great-compassion']);
    expect([heart.length, heart[0], heart.at(-1)]).toEqual([260, '觀guān', '訶hē']);
    expect([mantra.length, mantra[0], mantra.at(-1)]).toEqual([415, '南ná', '訶hē']);
    expect(heart.filter((pair) => ['即jì', '諸zhù', '埵duō'].includes(pair))).toEqual([]);
  });

  it('have their verse marked as verse', () => {
    expect(linesOf(sutras['universal-gate'], 'Hant', 'verse')).toHaveLength(26);
    expect(linesOf(sutras.diamond, 'Hant', 'verse')[0]).toBe('「若以色見我，　以音聲求我，');
    for (const { blocks, body } of Object.values(sutras)) {
      const announced = blocks.filter(({ start }) =>
        /偈.?[言曰]：\n$/.test(body.Hant.slice(start - 6, start)),
      );
      expect(announced.filter(({ kind }) => kind !== 'verse')).toEqual([]);
    }
  });

  it('fall into none of the traps of conversion', () => {
    const text = everything('Hant');
    const right =
      '云何 光明雲 法雲地 尸羅 尸波羅蜜 毗婆尸 死屍 起屍鬼 帝后 千里 萬里 舍利 舍宅 喜捨 發心 毛髮 垂髮 若干 乾燥 乾消 乾闥婆 繫縛 檢繫 鬥諍 復次 怛姪他 計著 辟支佛';
    expect(right.split(' ').filter((word) => !text.includes(word))).toEqual([]);
    expect(
      text.match(
        /雲何|屍[羅波]|婆屍|[死起]尸|帝後|(?<!帝)后|捨[利宅]|喜舍|髮心|[毛垂]發|[于裏裡呪幹系係斗余複爲衆着闢鹹侄]/g,
      ),
    ).toBeNull();
    expect(everything('Hans').match(/干[闼陀]|[着礙剎葉塗]/g)).toBeNull();
  });

  describe.each(SCRIPTS)('the %s typeface', (script) => {
    const face = (role) =>
      openSync(join(__dirname, '../../assets/generated/sutras', faceFile(script, role)));
    const lacks = (font) => (character) => !font.hasGlyphForCodePoint(character.codePointAt(0));

    it('has every character in the face that sets it, but for 𨪏', () => {
      const pinyin = Object.values(sutras).flatMap((sutra) => Object.values(sutra.pinyin ?? {}));
      const used = [...new Set(everything(script).replaceAll('\n', '') + pinyin.join(''))];
      const { borrowed, lacking } = shelf.typefaces[script];
      const headings = Object.values(sutras).flatMap((sutra) =>
        linesOf(sutra, script, 'title', 'heading'),
      );
      expect(used.filter(lacks(face('body'))).sort()).toEqual([...borrowed, ...lacking].sort());
      expect([...borrowed].filter(lacks(face('spare')))).toEqual([]);
      expect(lacking).toBe('𨪏');
      expect([...headings.join('')].filter(lacks(face('bold')))).toEqual([]);
    });

    it.each(['body', 'bold', 'spare'])('has no %s glyph wider than its square', (role) => {
      const font = face(role);
      expect(
        font.characterSet.filter(
          (code) => font.glyphForCodePoint(code).advanceWidth > font.unitsPerEm,
        ),
      ).toEqual([]);
    });
  });
}

if (shelf.shortfall) {
  it('DID NOT CHECK the real texts, which this build does not have', () => {
    process.stderr.write(
      `\nThe check of the real sutras DID NOT RUN: their sources were ${shelf.shortfall}. See docs/sutras.md.\n`,
    );
    expect(shelf.entries).toEqual([]);
  });
} else {
  describe('the real texts', checkRealTexts);
}
