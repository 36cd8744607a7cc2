import * as z from 'zod/mini';
import type { IsoDate, Sign } from '@/lib/calendar';
import {
  memberSchema,
  newSignMember,
  ORDERS,
  periodSchema,
  PURPOSES,
  USUAL_DAYS,
  type Member,
  type Purpose,
} from '@/lib/finder';
import { createSavedStore } from './savedStore';

const schema = z.object({
  purpose: z.enum(PURPOSES),
  period: periodSchema,
  weekendsOnly: z.boolean(),
  order: z.enum(ORDERS),
  members: z.array(memberSchema),
  shortlist: z.array(z.object({ purpose: z.enum(PURPOSES), date: z.iso.date() })),
});

export type FinderChoices = z.infer<typeof schema>;

export const finderStore = createSavedStore<FinderChoices>('finder', {
  version: 2,
  schema,
  // Version 2 only adds the optional `isExcluded` to a member.
  migrations: { 1: (choices) => choices },
  initial: {
    purpose: '嫁娶',
    period: USUAL_DAYS,
    weekendsOnly: false,
    order: 'date',
    members: [],
    shortlist: [],
  },
});

export function changeFinder(changes: Partial<FinderChoices>): void {
  void finderStore.update((choices) => ({ ...choices, ...changes }));
}

function changeMembers(change: (members: Member[]) => Member[]): void {
  void finderStore.update((choices) => ({ ...choices, members: change(choices.members) }));
}

export function addMember(member: Member): void {
  changeMembers((members) => [...members.filter(({ id }) => id !== member.id), member]);
}

export function removeMember(id: string): void {
  changeMembers((members) => members.filter((member) => member.id !== id));
}

/** Includes an excluded member of `sign` again if there is one, which keeps its role. */
export function addSignMember(sign: Sign): void {
  const excludedMember = finderStore
    .getState()
    .value.members.find((member) => member.sign === sign && member.isExcluded);
  if (excludedMember) updateMember(excludedMember.id, { isExcluded: false });
  else changeMembers((members) => [...members, newSignMember(sign, members)]);
}

export function removeSignMembers(sign: Sign): void {
  changeMembers((members) => members.filter((member) => member.sign !== sign));
}

export function updateMember(
  id: string,
  changes: Partial<Pick<Member, 'role' | 'isExcluded'>>,
): void {
  changeMembers((members) =>
    members.map((member) => (member.id === id ? { ...member, ...changes } : member)),
  );
}

export function setShortlisted(purpose: Purpose, date: IsoDate, on: boolean): void {
  void finderStore.update((choices) => {
    const rest = choices.shortlist.filter((kept) => kept.purpose !== purpose || kept.date !== date);
    return { ...choices, shortlist: on ? [...rest, { purpose, date }] : rest };
  });
}
