import characters from '@/data/dreams/characters.json';
import irregularForms from '@/data/dreams/irregularForms.json';
import { normaliseTyped } from '@/lib/text';

export const FULL_STOP = '.';
export const ARTICLE = 'a';
const DETERMINERS = ['an', 'the', 'my', 'our', 'your', 'his', 'her', 'their', 'its', 'some'];

/** Mapped to their Mandarin equivalents, which makes them fillers too. */
const CANTONESE_PARTICLES = { 咗: '了', 嘅: '的' };

/** Includes the supplementary planes, which hold Cantonese characters such as 𨋢. */
export const HAN_CHARACTER = /[\u3400-\u9fff]|[\ud840-\ud8bf][\udc00-\udfff]/;
const UNIT = new RegExp(`[a-z\\d]+|[.。!?\\n,、;:]|${HAN_CHARACTER.source}`, 'g');

/** The Chinese counterpart of a determiner: 一場 in 生了一場病, 個 in 洗個澡. */
const CLASSIFIER_PHRASE =
  /[這这那]?[一兩两三幾几這这那][個个隻只條条場场頓顿次顆颗輛辆件張张棵匹塊块座間间]|[個个]/g;

/** Any count of years is normalised to one form, so 走了多年 also matches 走了十二年. */
const CHINESE_YEAR_COUNT = /[快有都]?[好很]?[\d一二兩两三四五六七八九十幾几多半]{1,4}年/g;
const ENGLISH_YEAR_COUNT =
  /\b(?:(?:for|over|about|almost|nearly|a|few|many|several|\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|twenty|thirty|forty|fifty)[ -]){1,4}years?\b/g;

/** Spellings that are read as one: both scripts, every determiner, every end of a sentence. */
const FOLDS = new Map<string, string>([
  ...characters.flatMap((row) => {
    const simplified = [...row['zh-Hans']];
    return [...row['zh-Hant']].map((character, index) => [character, simplified[index]] as const);
  }),
  ...Object.entries(CANTONESE_PARTICLES),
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
    .replace(/\b(do|does|did|is|was|were|has|have|had)(nt| not)\b/g, 'not')
    .replace(CLASSIFIER_PHRASE, ` ${ARTICLE} `)
    .replace(CHINESE_YEAR_COUNT, '多年')
    .replace(ENGLISH_YEAR_COUNT, 'years')
    .match(UNIT);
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
  // A single character has no inflections; this skips four regex tests for each Chinese unit.
  if (unit.length === 1) return [unit];
  const irregular = IRREGULAR_FORMS.get(unit);
  return [unit, ...(irregular ? [irregular] : []), ...withoutEnding(unit)];
}
