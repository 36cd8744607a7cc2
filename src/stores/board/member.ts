import * as z from 'zod/mini';
import { memberSchema, type Member } from '@/lib/board';
import { createSavedStore } from '../savedStore';

const schema = z.object({
  member: z.nullable(memberSchema),
  /** Whether anyone has ever signed in on this device. Signing out does not reset it. */
  hasSignedIn: z.boolean(),
});

function migrateFromVersion1(older: unknown): unknown {
  const { member } = older as { member: unknown };
  return { member, hasSignedIn: Boolean(member) };
}

/** Who was signed in when the server was last asked, so that showing it needs no Firebase. */
export const memberStore = createSavedStore<z.infer<typeof schema>>('boardMember', {
  version: 2,
  schema,
  migrations: { 1: migrateFromVersion1 },
  initial: { member: null, hasSignedIn: false },
});

export function keepMember(member: Member | null): void {
  void memberStore.update(({ hasSignedIn }) => ({
    member,
    hasSignedIn: hasSignedIn || member !== null,
  }));
}
