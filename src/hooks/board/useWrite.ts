import { useMutation } from '@tanstack/react-query';
import type { BoardError, BoardErrorCode } from '@/lib/board';
import type { BoardClient } from '@/services/board';
import { queries, useServer } from './queries';
import { useCountdown } from './useCountdown';

/** These mean that the account is no longer as this phone remembers it. */
const STALE_MEMBER: BoardErrorCode[] = [
  'signedOut',
  'unverified',
  'noNickname',
  'notModerator',
  'refused',
];

export interface WriteStatus {
  isBusy: boolean;
  isDone: boolean;
  /** Why the last try failed. A request to wait lapses with its countdown. */
  failure?: BoardErrorCode;
  waitSeconds: number;
}

export interface Write<Input> extends WriteStatus {
  run: (input: Input) => void;
  clearFailure: () => void;
}

interface Options<Result> {
  onDone?: (result: Result) => unknown;
  onFailed?: (error: BoardError) => void;
  /** How long to wait after a success, where the server would refuse another try. */
  restSeconds?: number;
}

export function useWrite<Input = void, Result = void>(
  request: (client: BoardClient, input: Input) => Promise<Result>,
  { onDone, onFailed, restSeconds = 0 }: Options<Result> = {},
): Write<Input> {
  const { write } = useServer();
  const [waitSeconds, startWait] = useCountdown();
  const { mutate, reset, isPending, isSuccess, error } = useMutation(
    {
      mutationFn: (input: Input) => write((client) => request(client, input)),
      onSuccess: (result) => {
        startWait(restSeconds);
        return onDone?.(result);
      },
      onError: (failure) => {
        startWait(failure.waitSeconds);
        onFailed?.(failure);
        if (STALE_MEMBER.includes(failure.code)) {
          void queries.invalidateQueries({ queryKey: ['member'] });
        }
      },
    },
    queries,
  );
  const failure = error?.waitSeconds && waitSeconds === 0 ? undefined : error?.code;
  return {
    run: mutate,
    clearFailure: reset,
    isBusy: isPending,
    isDone: isSuccess,
    failure,
    waitSeconds,
  };
}
