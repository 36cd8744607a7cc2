import { PRINTED_FORMS } from '@/data/sutras';
import { hanCharacters, type Span, type Sutra } from './text';

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const CONTEXT = { before: 6, after: 16 };

/**
 * A search of one text. Only Han characters count, so a phrase is found across punctuation and
 * line ends, and each may be typed in either script.
 */
export function searchIn({ body }: Sutra): (query: string) => Span[] {
  const traditional = hanCharacters(body.Hant);
  const simplified = hanCharacters(body.Hans);
  const reads = (at: number, typed: string): boolean =>
    traditional[at].character === typed ||
    simplified[at].character === typed ||
    traditional[at].character === PRINTED_FORMS[typed];

  return (query) => {
    const wanted = hanCharacters(query.normalize('NFKC')).map(({ character }) => character);
    const found: Span[] = [];
    if (wanted.length === 0) return found;
    for (let at = 0; at + wanted.length <= traditional.length; at++) {
      if (!wanted.every((typed, i) => reads(at + i, typed))) continue;
      const last = traditional[at + wanted.length - 1];
      found.push({ start: traditional[at].offset, end: last.offset + last.character.length });
      at += wanted.length - 1;
    }
    return found;
  };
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
