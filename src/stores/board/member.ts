import * as z from 'zod/mini';
import { memberSchema, type Member } from '@/lib/board';
import { createSavedStore } from '../savedStore';

/** Who was signed in when the server was last asked, so that showing it needs no Firebase. */
export const memberStore = createSavedStore<{ member: Member | null }>('boardMember', {
  version: 1,
  schema: z.object({ member: z.nullable(memberSchema) }),
  initial: { member: null },
});

export function keepMember(member: Member | null): void {
  void memberStore.update(() => ({ member }));
}
