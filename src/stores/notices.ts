import { createStore } from 'zustand/vanilla';
import type { PushMessage } from '@/services/push';

/** What the app has to tell people whichever screen they are on. One of each kind at a time. */
export type Notice =
  | { kind: 'saveFailed' | 'readFailed' | 'keptAside' }
  | { kind: 'push'; message: PushMessage }
  | { kind: 'updateReady'; applyUpdate: () => void };

export const noticesStore = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));

export function dismissNotice(kind: Notice['kind']): void {
  const { notices } = noticesStore.getState();
  const rest = notices.filter((notice) => notice.kind !== kind);
  if (rest.length < notices.length) noticesStore.setState({ notices: rest });
}

export function showNotice(notice: Notice): void {
  dismissNotice(notice.kind);
  noticesStore.setState(({ notices }) => ({ notices: [...notices, notice] }));
}
