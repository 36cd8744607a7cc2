import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';
import { createSavedStore } from '../savedStore';

const draft = z.object({
  /** Given when the draft is first sent, so that the server can tell a retry from a new text. */
  id: z.optional(z.string()),
  fields: z.record(z.string(), z.string()),
});

type Draft = z.infer<typeof draft>;

/** Unsent texts: the new post's, and a comment's under the id of its post. */
export const draftsStore = createSavedStore<{ drafts: Record<string, Draft> }>('boardDrafts', {
  version: 1,
  schema: z.object({ drafts: z.record(z.string(), draft) }),
  initial: { drafts: {} },
});

export function readDraft(key: string): Draft {
  return draftsStore.getState().value.drafts[key] ?? { fields: {} };
}

/** A draft with no text left is dropped. */
export function changeDraft(key: string, changes: Partial<Draft>): Promise<boolean> {
  const changed = { ...readDraft(key), ...changes };
  return draftsStore.update(({ drafts }) => {
    const all = { ...drafts, [key]: changed };
    if (!Object.values(changed.fields).some(Boolean)) delete all[key];
    return { drafts: all };
  });
}

/** The id to send a draft under. It is on disk before anything is sent. */
export async function sendingId(key: string): Promise<string> {
  const { id = randomUUID() } = readDraft(key);
  await changeDraft(key, { id });
  return id;
}
