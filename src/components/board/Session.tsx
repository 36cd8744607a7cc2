import type { PropsWithChildren, ReactElement } from 'react';
import { Deferred } from '@/components/ui';
import { useMemberRefresh } from '@/hooks/board/useAccount';
import { useUnconfirmedPostCheck } from '@/hooks/board/usePostRecovery';
import { blockedStore } from '@/stores/board/blocked';
import { draftsStore } from '@/stores/board/drafts';
import { lastPageStore } from '@/stores/board/lastPage';
import { memberStore } from '@/stores/board/member';

/** Read before the first paint, so that no draft starts blank and no blocked post flashes by. */
export async function loadSaved(): Promise<void> {
  const stores = [memberStore, lastPageStore, draftsStore, blockedStore];
  await Promise.all(stores.map((store) => store.load()));
}

function SessionChecks(): null {
  useMemberRefresh();
  useUnconfirmedPostCheck();
  return null;
}

export function Session({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <Deferred>
        <SessionChecks />
      </Deferred>
    </>
  );
}
