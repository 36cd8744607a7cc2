import { PHRASE_GAP, type Span } from './text';
import { columnsOf, wrap } from './wrap';

export interface VerseLine extends Span {
  /** In characters from the margin. */
  indent: number;
}

const PHRASES_TO_A_LINE = [4, 2];
const OPENING_QUOTES = '「『“‘';
const CLOSING_QUOTES = '」』”’';

function grouped(text: string, { start, end }: Span, phrasesToALine: number): Span[] {
  const lines = [{ start, end }];
  for (let at = start, gaps = 0; at < end; at++) {
    if (text[at] !== PHRASE_GAP || ++gaps % phrasesToALine !== 0) continue;
    lines[lines.length - 1].end = at;
    lines.push({ start: at + 1, end });
  }
  return lines;
}

/**
 * The lines of each verse of a poem. The poem is centred as a whole, with the same number of
 * phrases on every line, and its quotation marks hang outside so that the phrases stand in columns.
 */
export function setPoem(text: string, verses: Span[], columns: number): VerseLine[][] {
  const opens = ({ start }: Span): number => Number(OPENING_QUOTES.includes(text[start]));
  const closes = ({ end }: Span): number => Number(CLOSING_QUOTES.includes(text[end - 1]));
  const widthWith = (phrases: number): number =>
    verses
      .flatMap((verse) => grouped(text, verse, phrases))
      .reduce(
        (most, line) => Math.max(most, columnsOf(text, line) - opens(line) - closes(line)),
        0,
      );

  const overhang = verses.some((verse) => opens(verse) || closes(verse)) ? 2 : 0;
  const phrases = PHRASES_TO_A_LINE.find((count) => widthWith(count) + overhang <= columns) ?? 1;
  const margin = (columns - widthWith(phrases)) / 2;

  return verses.map((verse) =>
    grouped(text, verse, phrases).flatMap((line) => {
      const indent = Math.max(0, margin - opens(line));
      return wrap(text, line, columns - indent).map(({ start, end }) => ({ start, end, indent }));
    }),
  );
}
