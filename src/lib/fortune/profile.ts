import * as z from 'zod/mini';
import { lengthOf, tidyLine } from '../board/text';
import {
  branchOf,
  signOf,
  supportedDay,
  toLunar,
  yearPillar,
  type Pillar,
  type Sign,
} from '../calendar';
import { attempt } from '../errors';

export const MOST_PROFILES = 50;
export const LONGEST_LABEL = 20;

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const labelSchema = z.string().check(
  z.overwrite(tidyLine),
  z.refine((label) => label !== ''),
  z.refine((label) => lengthOf(label) <= LONGEST_LABEL),
);

export const birthSchema = z.object({
  birthSolar: z.string().check(z.refine((date) => !attempt(() => supportedDay(date)).error)),
  /** 0 is 子. Absent when nobody remembers the hour. */
  hourBranch: z.optional(z.int().check(z.gte(0), z.lte(11))),
  /** With the 子 hour: born at the end of the date (23:00 to 24:00), not at its start. */
  lateZi: z.optional(z.boolean()),
  sex: z.enum(SEXES),
});

export const birthProfileSchema = z.extend(birthSchema, {
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  label: labelSchema,
  createdAt: z.iso.datetime({ offset: true, local: true }),
});

export type Birth = z.infer<typeof birthSchema>;
export type BirthTime = Omit<Birth, 'sex'>;
export type BirthProfile = z.infer<typeof birthProfileSchema>;

export function isLateZi({ hourBranch, lateZi }: Omit<BirthTime, 'birthSolar'>): boolean {
  return hourBranch === 0 && lateZi === true;
}

/** The birth year counted from Lunar New Year, as signs and clashes are. */
export function birthYearPillar({ birthSolar }: BirthTime): Pillar {
  return yearPillar(toLunar(birthSolar).year);
}

export function signOfBirth(birth: BirthTime): Sign {
  return signOf(branchOf(birthYearPillar(birth)));
}

/** 虛歲: one at birth, and one more at each Lunar New Year. */
export function nominalAge({ birthSolar }: BirthTime, lunarYear: number): number {
  return lunarYear - toLunar(birthSolar).year + 1;
}
