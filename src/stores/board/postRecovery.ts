import { createStore } from 'zustand/vanilla';
import { postForm, type Post } from '@/lib/board';
import { changeDraft, readDraft } from './drafts';

export const POST_DRAFT_KEY = 'post';

export interface PostRecovery {
  postId: string;
  /** `posted`: the draft equalled the post and was cleared. `edited`: it differs and was kept. */
  outcome: 'posted' | 'edited';
}

/** The last post that was found on the server after its response was lost. Not persisted. */
export const postRecoveryStore = createStore<{ recovery?: PostRecovery }>(() => ({}));

/** Returns false, and changes nothing, unless the post draft was sent under `post.id`. */
export function reconcilePostDraft(post: Post): boolean {
  const { id, fields } = readDraft(POST_DRAFT_KEY);
  if (id !== post.id) return false;
  // The draft is raw input, and the post was trimmed by the same schema.
  const draft = postForm.safeParse(fields).data;
  const isUnchanged = draft?.title === post.title && draft.body === post.body;
  if (isUnchanged) void changeDraft(POST_DRAFT_KEY, { fields: {} });
  postRecoveryStore.setState({
    recovery: { postId: id, outcome: isUnchanged ? 'posted' : 'edited' },
  });
  return true;
}

/** An `edited` outcome is kept, because the compose screen still has to warn of a second post. */
export function clearPostedOutcome(): void {
  if (postRecoveryStore.getState().recovery?.outcome !== 'posted') return;
  postRecoveryStore.setState({ recovery: undefined });
}
