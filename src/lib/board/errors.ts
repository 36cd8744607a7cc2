import * as z from 'zod/mini';

/** Why a function turned a call down. It travels as the error's details. */
export const refusalSchema = z.object({
  reason: z.enum([
    'invalid',
    'signedOut',
    'unverified',
    'noNickname',
    'notModerator',
    'postGone',
    'postTooSoon',
    'alreadySent',
    'mailTooSoon',
    'mailLimit',
    'mailBusy',
    'mailFailed',
    'wrongCode',
    'codeExpired',
    'accountDisabled',
  ]),
  waitSeconds: z.optional(z.number()),
});

export type Refusal = z.infer<typeof refusalSchema>['reason'];

export type BoardErrorCode =
  | Refusal
  | 'commentTooSoon'
  | 'wrongPassword'
  | 'weakPassword'
  | 'addressTaken'
  | 'tooManyTries'
  | 'refused'
  | 'unreachable'
  | 'timedOut';

export class BoardError extends Error {
  constructor(
    readonly code: BoardErrorCode,
    readonly waitSeconds = 0,
  ) {
    super(code);
    this.name = 'BoardError';
  }
}
