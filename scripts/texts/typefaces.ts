import { openSync, type Font } from 'fontkit';
import type { FaceRole, Script, Sutra, Typeface } from '@/lib/sutras';
import { cutFont } from '../fonts/cutFont';

const NOTO_SERIF = {
  Hant: {
    regular: '@expo-google-fonts/noto-serif-tc/400Regular/NotoSerifTC_400Regular.ttf',
    bold: '@expo-google-fonts/noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf',
  },
  Hans: {
    regular: '@expo-google-fonts/noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf',
    bold: '@expo-google-fonts/noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf',
  },
};

/** Some layout features narrow punctuation, and the reader counts on a full square for each. */
const NO_FEATURES: string[] = [];

export interface CutTypeface extends Omit<Typeface, 'files'> {
  faces: Record<FaceRole, Buffer>;
}

function absentFrom(packagePath: string, characters: string[]): string[] {
  const font = openSync(require.resolve(packagePath)) as Font;
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)!));
}

/** One script's faces, holding only what the texts use. */
export async function cutTypeface(sutras: Sutra[], script: Script): Promise<CutTypeface> {
  const own = NOTO_SERIF[script];
  const other = NOTO_SERIF[script === 'Hant' ? 'Hans' : 'Hant'];
  const text = sutras
    .flatMap(({ body, pinyin }) => [body[script], ...Object.values(pinyin ?? {})])
    .join('')
    .replaceAll('\n', '');
  const headings = sutras.flatMap(({ body, blocks }) =>
    blocks
      .filter(({ kind }) => kind === 'title' || kind === 'heading')
      .map(({ start, end }) => body[script].slice(start, end)),
  );
  const notOwn = absentFrom(own.regular, [...new Set(text)]);
  const lacking = absentFrom(other.regular, notOwn).join('');
  const borrowed = notOwn.filter((character) => !lacking.includes(character)).join('');

  return {
    borrowed,
    lacking,
    faces: {
      body: await cutFont(own.regular, text, NO_FEATURES),
      bold: await cutFont(own.bold, headings.join(''), NO_FEATURES),
      // A font with no glyph is invalid, and the space is in every one.
      spare: await cutFont(other.regular, ` ${borrowed}`, NO_FEATURES),
    },
  };
}
