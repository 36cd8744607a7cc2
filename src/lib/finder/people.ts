import * as z from 'zod/mini';
import { SIGNS, type Pillar, type Sign } from '../calendar';
import { birthYearPillar, signOfBirth, type BirthProfile } from '../fortune/profile';

/** A bride is a principal too. */
export const ROLES = ['family', 'principal', 'bride'] as const;
type Role = (typeof ROLES)[number];

/** Someone chosen in the finder: a saved profile's id, or a bare sign with an id of its own. */
export const memberSchema = z.object({
  id: z.string(),
  sign: z.optional(z.enum(SIGNS)),
  role: z.enum(ROLES),
  /** An unticked bare sign. It has no profile to return to, so it stays in the list. */
  isExcluded: z.optional(z.boolean()),
});
export type Member = z.infer<typeof memberSchema>;

/** All that the finder knows of anyone. It holds no birth date, so none can be shared. */
export interface Person {
  id: string;
  sign: Sign;
  role?: Role;
  /** A profile's name. */
  label?: string;
  birthYear?: Pillar;
  /** Tells apart bare signs that are the same: 2 for the second Horse. */
  ordinal?: number;
}

export function personOfProfile(profile: BirthProfile): Person {
  const { id, label } = profile;
  return { id, label, sign: signOfBirth(profile), birthYear: birthYearPillar(profile) };
}

/** Leaves out members whose profile has been deleted. */
export function peopleOf(members: readonly Member[], profiles: readonly BirthProfile[]): Person[] {
  return members.flatMap(({ id, sign, role }, position) => {
    if (sign) {
      const ordinal = members.slice(0, position + 1).filter((each) => each.sign === sign).length;
      return { id, sign, role, ordinal };
    }
    const profile = profiles.find((saved) => saved.id === id);
    return profile ? { ...personOfProfile(profile), role } : [];
  });
}

/** Filters after `peopleOf`, so that excluding the first Horse does not renumber the second. */
export function getIncludedPeople(
  members: readonly Member[],
  profiles: readonly BirthProfile[],
): Person[] {
  const excludedIds = new Set(members.filter(({ isExcluded }) => isExcluded).map(({ id }) => id));
  return peopleOf(members, profiles).filter(({ id }) => !excludedIds.has(id));
}

/** Its id cannot be a profile's, which has no Chinese in it. */
export function newSignMember(sign: Sign, others: readonly { id: string }[]): Member {
  const taken = new Set(others.map(({ id }) => id));
  let number = 1;
  while (taken.has(`${sign}${number}`)) number += 1;
  return { id: `${sign}${number}`, sign, role: 'family' };
}

export function isMarked({ role = 'family' }: Person): boolean {
  return role !== 'family';
}

/** Until someone is marked, everyone is a principal. */
export function principalsAmong(people: readonly Person[]): readonly Person[] {
  const marked = people.filter(isMarked);
  return marked.length > 0 ? marked : people;
}
