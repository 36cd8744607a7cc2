import { useQuery } from '@tanstack/react-query';
import type { Member } from '@/lib/board';
import type { BoardClient } from '@/services/board';
import { keepMember } from '@/stores/board/member';
import { queries, useServer } from './queries';
import { useWrite, type Write } from './useWrite';

const queryKey = ['member'];
const RECHECK_AFTER_MS = 60_000;

/** Keeps the remembered member true to the server while a screen is open. */
export function useMemberRefresh(): void {
  const { read } = useServer();
  useQuery(
    {
      queryKey,
      staleTime: RECHECK_AFTER_MS,
      queryFn: async ({ signal }) => {
        const member = await read(({ account }) => account.member());
        if (!signal.aborted) keepMember(member);
        return member;
      },
    },
    queries,
  );
}

/** A write that changes who is signed in, or how. */
export function useAccountChange<Input = void>(
  change: (account: BoardClient['account'], input: Input) => Promise<Member | null>,
  onDone?: () => void,
): Write<Input> {
  return useWrite(({ account }, input: Input) => change(account, input), {
    onDone: async (member) => {
      // An answer still on its way would be about the member before the change.
      await queries.cancelQueries({ queryKey });
      keepMember(member);
      onDone?.();
    },
  });
}
