import { InputError } from '../errors';
import { normaliseTyped } from '../text';
import { isoDate, isSupported, type IsoDate, type SolarDate } from './days';
import { MINGUO_OFFSET } from './minguo';

const LONGEST_SPELLING = 60;

const DIGITS = '〇一二三四五六七八九';
// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const LUNAR_WORDS = /[農农陰阴舊旧][曆历歷]|[初閏闰正臘腊冬]|lunar/;
const MINGUO = /^(?:中[華华])?(?:民[國国]?|roc)\s*(前)?/;
const NOISE = [
  /^(?:[西公]元|[國国陽阳公西新][曆历歷])/,
  /\(?(?:星期|[週周]|[禮礼]拜)[一二三四五六日天]\)?|\([一二三四五六日]\)/,
  /\b(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*|\bof\b/g,
];

export function withArabicNumerals(text: string): string {
  return text
    .replace('元年', '1年')
    .replace(/[零○]/g, '〇')
    .replace(/廿/g, '二十')
    .replace(/卅/g, '三十')
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(DIGITS.indexOf(digit)))
    .replace(/(\d?)十(\d?)/g, (_, tens: string, ones: string) => `${tens || 1}${ones || 0}`)
    .replace(/(\d)百(\d\d)?/g, (_, hundreds: string, rest = '00') => `${hundreds}${rest}`);
}

function withMonthName(name: string, numbers: string[]): SolarDate {
  const month = MONTH_NAMES.findIndex((full) => name.length >= 3 && full.startsWith(name)) + 1;
  if (month === 0 || numbers.length !== 2) throw new InputError('unreadable-date');
  const [year, day] = numbers[0].length === 4 ? numbers : [numbers[1], numbers[0]];
  if (year.length !== 4) throw new InputError('short-year');
  return { year: Number(year), month, day: Number(day) };
}

/** Day first or month first: taken only where the two orders cannot mean different days. */
function withYearLast([first, second, year]: number[]): SolarDate {
  if (first !== second && first <= 12 && second <= 12) throw new InputError('ambiguous-date');
  return { year, month: Math.min(first, second), day: Math.max(first, second) };
}

function gregorianYear(digits: string, era: RegExpExecArray | null): number {
  const year = Number(digits);
  if (!era && digits.length < 3) throw new InputError('short-year');
  // Taiwanese forms print three-digit 民國 years with no era name.
  if (!era && digits.length > 3) return year;
  if (year === 0) throw new InputError('invalid-date');
  return era?.[1] ? MINGUO_OFFSET + 1 - year : MINGUO_OFFSET + year;
}

function readParts(text: string): SolarDate {
  const era = MINGUO.exec(text);
  const fields = withArabicNumerals(text.replace(MINGUO, ''))
    .trim()
    .replace(/^(\d{4}|0\d\d|1[0-8]\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .split(/[\s\-/\\.,_·‧、。‐–—−年月日號号]+/)
    .filter(Boolean);
  if (fields.length !== 3) throw new InputError('unreadable-date');

  const numbers = fields.filter((field) => /^\d{1,4}$/.test(field));
  const word = fields.find((field) => !numbers.includes(field));
  if (word) return withMonthName(word, numbers);
  if (numbers[2].length === 4) return withYearLast(numbers.map(Number));
  const [year, month, day] = numbers;
  return { year: gregorianYear(year, era), month: Number(month), day: Number(day) };
}

/** Reads a Gregorian date as people type it. What could mean two days is refused, not guessed. */
export function parseTypedDate(typed: string): IsoDate {
  if (typed.trim().length > LONGEST_SPELLING) throw new InputError('unreadable-date');
  const text = normaliseTyped(typed);
  if (text === '') throw new InputError('empty-date');
  if (LUNAR_WORDS.test(text)) throw new InputError('lunar-spelling');
  const bare = NOISE.reduce((rest, noise) => rest.replace(noise, ' ').trim(), text);
  const date = isoDate(readParts(bare));
  if (!isSupported(date)) throw new InputError('out-of-range');
  return date;
}
