import type { Member } from '@/lib/board';
import { memberStore } from '@/stores/board/member';
import { useSaved } from '../useSaved';

/** The signed-in member as last known. It asks no server, and loads no Firebase. */
export function useMember(): Member | null {
  return useSaved(memberStore).value.member;
}
