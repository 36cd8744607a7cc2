import { InputError } from '@/lib/errors';
import type { Language } from '@/lib/language';
import { ALL_DREAMS, type Dream, type DreamEntry, entryIn } from './entries';
import { buildLexicon, type Lexicon, type Term } from './lexicon';
import { findMentions, type Mention, sensesOf } from './mentions';
import { rankDreams } from './rank';
import { HAN_CHARACTER, toUnits } from './units';

export const MAX_QUERY_LENGTH = 500;
const MAX_RESULTS = 20;

const PREAMBLE = new Set(toUnits('我昨晚夢見到了。I dream dreamt dreamed of about a'));

interface SearchIndex {
  lexicon: Lexicon;
  /** The terms that identify an entry without a second term. */
  namingTerms: Term[];
}

let cachedIndex: SearchIndex | undefined;

/** Builds the index on the first call. A screen can call it ahead of the first query. */
export function loadSearchIndex(): SearchIndex {
  if (!cachedIndex) {
    const lexicon = buildLexicon(ALL_DREAMS);
    cachedIndex = {
      lexicon,
      namingTerms: [...lexicon.terms.values()].filter(({ dream }) => dream),
    };
  }
  return cachedIndex;
}

/** The scenes that a word takes part in: 蛇 leads on to 被蛇咬. */
function scenesWith(mention: Mention): Dream[] {
  return [...sensesOf(mention).keys()]
    .filter(({ role }) => role !== 'outcome')
    .flatMap(({ pairs }) => pairs.map(({ dream }) => dream));
}

/** The entries with a wording that holds the fragment: the shortest first, keywords among equals. */
function dreamsWordedWith(fragment: string): Dream[] {
  return loadSearchIndex()
    .namingTerms.filter(({ key }) => key.includes(fragment))
    .sort((a, b) => a.key.length - b.key.length || Number(b.isKeyword) - Number(a.isKeyword))
    .flatMap(({ dream }) => dream ?? []);
}

function findDreams(units: string[]): Dream[] {
  const mentions = findMentions(loadSearchIndex().lexicon, units);
  const ranked = rankDreams(mentions, units);
  if (ranked.length > 1) return ranked;

  const onlyWord = mentions.find(({ start, end }) =>
    units.every((unit, at) => (at >= start && at < end) || PREAMBLE.has(unit)),
  );
  const scenes = onlyWord ? scenesWith(onlyWord) : [];
  if (ranked.length > 0) return [...ranked, ...scenes];

  // What means too many things in a sentence (信, "rose") is plain enough when typed alone.
  const subject = units.filter((unit) => !PREAMBLE.has(unit)).join(' ');
  if (!/[a-z]{2}/.test(subject) && !HAN_CHARACTER.test(subject)) return [];
  const related = [...dreamsWordedWith(` ${subject} `), ...scenes];
  return related.length > 0 ? related : dreamsWordedWith(` ${subject}`);
}

/**
 * The entries for a word or a whole dream, best first, worded in `language`. The query may be
 * in either Chinese script or in English.
 */
export function searchDreams(query: string, language: Language = 'zh-Hant'): DreamEntry[] {
  // No character takes more than two code units, so a huge paste is never walked through.
  if ([...query.slice(0, 2 * MAX_QUERY_LENGTH + 1)].length > MAX_QUERY_LENGTH) {
    throw new InputError('too-long');
  }
  const dreams = [...new Set(findDreams(toUnits(query)))];
  return dreams.slice(0, MAX_RESULTS).map((dream) => entryIn(dream, language));
}
