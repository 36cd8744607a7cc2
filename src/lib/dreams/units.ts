import characters from '@/data/dreams/characters.json';
import irregularForms from '@/data/dreams/irregularForms.json';
import { normaliseTyped } from '@/lib/text';

export const FULL_STOP = '.';
export const ARTICLE = 'a';
const DETERMINERS = ['an', 'the', 'my', 'our', 'your', 'his', 'her', 'their', 'its', 'some'];

/** Spellings that are read as one: both scripts, every determiner, every end of a sentence. */
const FOLDS = new Map<string, string>([
  ...characters.flatMap((row) =>
    [...row['zh-Hant']].map((character, at) => [character, row['zh-Hans'][at]] as const),
  ),
  ...DETERMINERS.map((word) => [word, ARTICLE] as const),
  ...[...'。!?\n'].map((mark) => [mark, FULL_STOP] as const),
]);

/** May stand inside a phrase without breaking it: 下了雨, "lost my job". */
export const FILLERS: ReadonlySet<string> = new Set([ARTICLE, '了', '着', '的']);

const IRREGULAR_FORMS = new Map(Object.entries(irregularForms));

/** Text as the search reads it: Chinese characters, English words and the marks between clauses. */
export function toUnits(text: string): string[] {
  const units = normaliseTyped(text)
    .normalize('NFD')
    .replace(/['‘’]s\b|['‘’\u0300-\u036f]/g, '')
    .replace(/\b(can ?not|could not|couldnt|unable to)\b/g, 'cant')
    .replace(/\b(will not|would not|wouldnt)\b/g, 'wont')
    .replace(/\b(do|does|did|is|was|were|has|have|had)nt\b/g, 'not')
    .match(/[a-z\d]+|[\u3400-\u9fff.。!?\n,、;:]/g);
  return (units ?? []).map((unit) => FOLDS.get(unit) ?? unit);
}

function withoutEnding(word: string): string[] {
  if (/..ie[sd]$/.test(word)) return [`${word.slice(0, -3)}y`, word.slice(0, -1)];
  if (/([sxzo]|[cs]h)es$/.test(word)) return [word.slice(0, -1), word.slice(0, -2)];
  if (/..[^s]s$/.test(word)) return [word.slice(0, -1)];

  const stem = /^(.{3,})(ed|ing)$/.exec(word)?.[1];
  if (!stem) return [];
  if (/(.)\1$/.test(stem)) return [stem, stem.slice(0, -1)];
  // A short stem would have doubled its last letter, so "stared" is not from "star".
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem)) return [`${stem}e`];
  return [stem, `${stem}e`];
}

/** A unit as typed, then the dictionary forms that it may be an inflection of. */
export function formsOf(unit: string): string[] {
  const irregular = IRREGULAR_FORMS.get(unit);
  return [unit, ...(irregular ? [irregular] : []), ...withoutEnding(unit)];
}
