import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { draftsStore, readDraft } from '@/stores/board/drafts';
import {
  POST_DRAFT_KEY,
  postRecoveryStore,
  reconcilePostDraft,
  type PostRecovery,
} from '@/stores/board/postRecovery';
import { queries, useServer } from './queries';
import { refetchPosts } from './usePosts';

const queryKey = ['unconfirmedPost'];

/** Looks up a sent post that got no response: on mount, on reconnect and when the app resumes. */
export function useUnconfirmedPostCheck(): void {
  const { read } = useServer();
  useQuery(
    {
      queryKey,
      queryFn: async () => {
        const { id } = readDraft(POST_DRAFT_KEY);
        const post = id ? await read(({ posts }) => posts.get(id)) : null;
        if (post && reconcilePostDraft(post)) refetchPosts();
        return post;
      },
    },
    queries,
  );
}

export function recheckUnconfirmedPost(): void {
  void queries.invalidateQueries({ queryKey });
}

/** `edited` expires once the draft is discarded or sent under a new id. */
export function useRecoveryOutcome(): PostRecovery['outcome'] | undefined {
  const { recovery } = useStore(postRecoveryStore);
  const draftId = useStore(draftsStore, ({ value }) => value.drafts[POST_DRAFT_KEY]?.id);
  const isExpired = recovery?.outcome === 'edited' && recovery.postId !== draftId;
  return isExpired ? undefined : recovery?.outcome;
}

/** Calls `listener` when the draft is cleared because its post was found. */
export function useOnDraftPosted(listener: () => void): void {
  const onPosted = useEffectEvent(listener);
  useEffect(
    () =>
      postRecoveryStore.subscribe(({ recovery }) => {
        if (recovery?.outcome === 'posted') onPosted();
      }),
    [],
  );
}
