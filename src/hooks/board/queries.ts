import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { BoardError } from '@/lib/board';
import { useServices } from '@/providers/ServicesProvider';
import { askBoard, type BoardClient } from '@/services/board';
import { onResume } from '@/services/clock';
import { watchConnection } from '@/services/connection';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: BoardError;
  }
}

focusManager.setEventListener(onResume);
onlineManager.setEventListener(watchConnection);

/** Nothing is paused or retried unseen: a failure is shown, and the reader decides. */
export const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
queries.mount();

type Ask = <Result>(request: (client: BoardClient) => Promise<Result>) => Promise<Result>;

export function useServer(): Record<'read' | 'write', Ask> {
  const { board } = useServices();
  if (!board) throw new Error('The board’s screens are opened through boardScreen.');
  return {
    read: (request) => askBoard(board, 'read', request),
    write: (request) => askBoard(board, 'write', request),
  };
}
