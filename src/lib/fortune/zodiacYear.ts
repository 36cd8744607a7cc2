import { ZODIAC_TEXTS, type Couplet, type ZodiacTexts } from '@/data/fortune/texts';
import {
  branchOf,
  branchOfSign,
  dateOfDay,
  FIRST_YEAR,
  monthsOfLunarYear,
  pillarAt,
  pillarIndex,
  SIGNS,
  stemOf,
  yearPillar,
  type IsoDate,
  type LunarMonth,
  type Pillar,
  type Sign,
} from '../calendar';
import { InputError } from '../errors';
import type { Language } from '../language';
import { range } from '../numbers';
import { isOffence, relationsBetween, type Offence, type Relation } from './relations';
import { themeOf, type Theme } from './themes';

/** How a sign stands with a year or a month. */
export interface Standing {
  pillar: Pillar;
  /** The first sets the tone. */
  relations: Relation[];
  theme: Theme;
}

interface MonthSpan {
  isLeap: boolean;
  from: IsoDate;
  to: IsoDate;
}

export interface ZodiacMonth extends Standing {
  month: number;
  /** The month, then the leap month that shares its verse, if there is one. */
  spans: MonthSpan[];
  /** Four lines, with a line feed between them. */
  verse: string;
  advice: string;
}

export interface ZodiacYear extends Standing {
  year: number;
  sign: Sign;
  /** Two paragraphs, with a line feed between them. */
  summary: string;
  monthVerses: string[];
  months: ZodiacMonth[];
  /** The signs that 犯太歲 in this year. */
  offenders: { sign: Sign; offences: Offence[] }[];
}

export function standingOf(sign: Sign, pillar: Pillar): Standing {
  return {
    pillar,
    relations: relationsBetween(branchOfSign(sign), branchOf(pillar)),
    theme: themeOf(stemOf(pillar), sign),
  };
}

/** Months run through the cycle unbroken, from 丙寅 in a 甲子 year. */
function lunarMonthPillar(year: number, month: number): Pillar {
  return pillarAt(pillarIndex(yearPillar(year)) * 12 + month + 1);
}

function spanOf({ isLeap, firstDay, length }: LunarMonth): MonthSpan {
  return { isLeap, from: dateOfDay(firstDay), to: dateOfDay(firstDay + length - 1) };
}

function softenedWording(
  { relations }: Standing,
  texts: ZodiacTexts,
): { passage: string; advice: string } | undefined {
  return relations.includes('六合') ? texts.tones[relations[0]].softened : undefined;
}

function summaryOf(standing: Standing, texts: ZodiacTexts): string {
  const { start, between, beforeLast, end } = texts.opening;
  const clauses = standing.relations.map((relation) => texts.tones[relation].relation);
  const listed = [clauses.slice(0, -1).join(between), ...clauses.slice(-1)].filter(Boolean);
  const opening = start + listed.join(beforeLast) + end;
  const tone = softenedWording(standing, texts) ?? texts.tones[standing.relations[0]];
  return `${opening}${texts.sentenceGap}${tone.passage}\n${texts.themes[standing.theme].passage}`;
}

function selectCouplet(couplets: Couplet[], index: number): Couplet {
  return couplets[index % couplets.length];
}

function monthsOf(year: number, sign: Sign, texts: ZodiacTexts): ZodiacMonth[] {
  const calendar = monthsOfLunarYear(year);
  const turns = new Map<Relation, number>();
  return range(1, 12).map((month) => {
    const standing = standingOf(sign, lunarMonthPillar(year, month));
    const [tone] = standing.relations;
    // Most tones come once a year, so each year starts one couplet further on.
    const turn = turns.get(tone) ?? year;
    turns.set(tone, turn + 1);
    const opening = selectCouplet(texts.tones[tone].couplets, turn);
    // A theme spans two adjacent months, or months 1, 2, 11 and 12: all distinct modulo 4.
    const closing = selectCouplet(texts.themes[standing.theme].couplets, year + month);
    const { advice } = softenedWording(standing, texts) ?? opening;
    return {
      ...standing,
      month,
      spans: calendar.filter((each) => each.month === month).map(spanOf),
      verse: [...opening.lines, ...closing.lines].join('\n'),
      advice: advice + texts.sentenceGap + closing.advice,
    };
  });
}

export function zodiacYear(year: number, sign: Sign, language: Language = 'zh-Hant'): ZodiacYear {
  if (year < FIRST_YEAR) throw new InputError('out-of-range');
  const texts = ZODIAC_TEXTS[language];
  const months = monthsOf(year, sign, texts);
  const standing = standingOf(sign, yearPillar(year));
  return {
    ...standing,
    year,
    sign,
    summary: summaryOf(standing, texts),
    monthVerses: months.map(({ verse }) => verse),
    months,
    offenders: SIGNS.map((each) => ({
      sign: each,
      offences: standingOf(each, standing.pillar).relations.filter(isOffence),
    })).filter(({ offences }) => offences.length > 0),
  };
}
