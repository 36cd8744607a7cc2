import * as z from 'zod/mini';
import {
  isoDate,
  isSupported,
  monthsOfLunarYear,
  parseTypedDate,
  solarMonthLength,
  solarParts,
  toLunar,
  toSolar,
  type IsoDate,
} from '../calendar';
import { attempt, InputError, type InputErrorCode } from '../errors';
import { range } from '../numbers';
import { normaliseTyped } from '../text';
import type { Birth } from './profile';

/** A birth while it is being entered. A month or day of 0 has not been chosen. */
export interface BirthDraft extends Partial<Omit<Birth, 'birthSolar'>> {
  calendar: 'solar' | 'lunar';
  /** As typed. */
  year: string;
  month: number;
  isLeap: boolean;
  day: number;
}

export interface DraftFaults {
  year?: 'emptyYear' | 'unreadableYear' | 'outOfRange' | 'future';
  date?: 'emptyDate' | 'noSuchDay' | 'noLeapMonth' | 'outOfRange' | 'future';
  sex?: 'emptySex';
}

interface MonthOnOffer {
  month: number;
  isLeap: boolean;
  length: number;
}

export const EMPTY_DRAFT: BirthDraft = {
  calendar: 'solar',
  year: '',
  month: 0,
  isLeap: false,
  day: 0,
};

const A_LEAP_YEAR = 2000;
const DATE_FAULTS: Partial<Record<InputErrorCode, DraftFaults['date']>> = {
  'no-leap-month': 'noLeapMonth',
  'out-of-range': 'outOfRange',
};

/** Reads 1990, １９９０年, 一九九〇, 民國79 or a whole date. A bare 79 could be two years, so is none. */
export function typedYear(typed: string): number | undefined {
  const text = normaliseTyped(typed).replace(/\s|年$/g, '');
  if (/^\d{4}$/.test(text)) return Number(text);
  const date =
    attempt(() => parseTypedDate(`${text}年1月1日`)).value ??
    attempt(() => parseTypedDate(typed)).value;
  return date ? solarParts(date).year : undefined;
}

/** The months of the draft's year; until there is a year, the longest that each month can be. */
export function monthsOnOffer(draft: BirthDraft): readonly MonthOnOffer[] {
  const year = typedYear(draft.year);
  const isLunar = draft.calendar === 'lunar';
  const known = isLunar && year ? attempt(() => monthsOfLunarYear(year)).value : undefined;
  const lengthOf = (month: number): number =>
    isLunar ? 30 : solarMonthLength(year ?? A_LEAP_YEAR, month);
  return known ?? range(1, 12).map((month) => ({ month, isLeap: false, length: lengthOf(month) }));
}

function solarDateOf(draft: BirthDraft, year: number): IsoDate {
  const date = (draft.calendar === 'lunar' ? toSolar : isoDate)({ ...draft, year });
  if (!isSupported(date)) throw new InputError('out-of-range');
  return date;
}

function readDate(draft: BirthDraft, today: IsoDate): { date?: IsoDate; faults?: DraftFaults } {
  const year = typedYear(draft.year);
  if (year === undefined) {
    return { faults: { year: draft.year.trim() ? 'unreadableYear' : 'emptyYear' } };
  }
  const lastMonth = { ...draft, month: 12, day: 1, isLeap: false };
  if (attempt(() => solarDateOf(lastMonth, year)).error) return { faults: { year: 'outOfRange' } };
  if (year > solarParts(today).year) return { faults: { year: 'future' } };
  if (!draft.month || !draft.day) return { faults: { date: 'emptyDate' } };
  const { value: date, error } = attempt(() => solarDateOf(draft, year));
  if (error) return { faults: { date: DATE_FAULTS[error] ?? 'noSuchDay' } };
  return date > today ? { faults: { date: 'future' } } : { date };
}

/** The date once it is sound, the birth once it is whole, and what stands in the way. */
export function readDraft(
  draft: BirthDraft,
  today: IsoDate,
): { date?: IsoDate; birth?: Birth; faults: DraftFaults } {
  const { date, faults = {} } = readDate(draft, today);
  const { hourBranch, lateZi, sex } = draft;
  if (!sex) return { date, faults: { ...faults, sex: 'emptySex' } };
  return { date, faults, birth: date ? { birthSolar: date, hourBranch, lateZi, sex } : undefined };
}

/** Writes a date into a draft, in the draft's own calendar. */
export function withDate(draft: BirthDraft, date: IsoDate): BirthDraft {
  const parts = draft.calendar === 'lunar' ? toLunar(date) : solarParts(date);
  return { ...draft, isLeap: false, ...parts, year: String(parts.year) };
}

/** A whole date typed or pasted as the year also chooses its month and day. */
export function withTypedYear(draft: BirthDraft, year: string): BirthDraft {
  const date = attempt(() => parseTypedDate(year)).value;
  return date ? { ...draft, ...solarParts(date), isLeap: false, year } : { ...draft, year };
}

export function draftOf({ birthSolar, hourBranch, lateZi, sex }: Birth): BirthDraft {
  return withDate({ ...EMPTY_DRAFT, hourBranch, lateZi, sex }, birthSolar);
}

export function birthDraftSchema(today: IsoDate): z.ZodMiniType<Birth, BirthDraft> {
  return z.pipe(
    z.custom<BirthDraft>(),
    z.transform((draft, { issues }) => {
      const { birth } = readDraft(draft, today);
      if (!birth) issues.push({ code: 'custom', input: draft });
      return birth ?? z.NEVER;
    }),
  );
}
