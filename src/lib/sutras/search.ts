import { PRINTED_FORMS } from '@/data/sutras';
import { normaliseTyped } from '../text';
import { hanCharacters, PHRASE_GAP, type Span, type Sutra } from './text';
import { CLOSING_MARKS, OPENING_MARKS } from './wrap';

interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const CONTEXT = { before: 6, after: 16 };

/** In a body, all that is not a Han character. */
const SKIPPED = `\n${PHRASE_GAP}${OPENING_MARKS}${CLOSING_MARKS}`;

/** Where the characters end if they stand at `start`, or else -1. */
function matchEnd({ Hant, Hans }: Sutra['body'], start: number, characters: string[]): number {
  let at = start;
  for (const typed of characters) {
    while (at > start && at < Hant.length && SKIPPED.includes(Hant[at])) at++;
    const printed = PRINTED_FORMS[typed] ?? typed;
    if (!Hant.startsWith(typed, at) && !Hans.startsWith(typed, at) && Hant[at] !== printed)
      return -1;
    at += typed.length;
  }
  return at;
}

/**
 * Only Han characters count, so a phrase is found across punctuation and line ends, and each
 * character may be typed in either script.
 */
export function searchSutra({ body }: Sutra, query: string): Span[] {
  const characters = hanCharacters(normaliseTyped(query)).map(({ character }) => character);
  const found: Span[] = [];
  if (characters.length === 0) return found;
  for (let start = 0; start < body.Hant.length;) {
    const end = matchEnd(body, start, characters);
    if (end > start) found.push({ start, end });
    start = Math.max(end, start + 1);
  }
  return found;
}

/** A match with a few characters of its own paragraph on either side. */
export function excerptOf(text: string, { start, end }: Span): Excerpt {
  const before = Array.from(text.slice(text.lastIndexOf('\n', start) + 1, start));
  const after = Array.from(text.slice(end).split('\n', 1)[0]);
  return {
    before: (before.length > CONTEXT.before ? '…' : '') + before.slice(-CONTEXT.before).join(''),
    match: text.slice(start, end).replace(/\n/g, ''),
    after: after.slice(0, CONTEXT.after).join('') + (after.length > CONTEXT.after ? '…' : ''),
  };
}
