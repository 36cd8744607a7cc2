import { getAuth, type UserRecord } from 'firebase-admin/auth';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/https';
import type * as z from 'zod/mini';

import type { Refusal } from '@/lib/board';

const STATUS: Record<Refusal, FunctionsErrorCode> = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  unverified: 'permission-denied',
  noNickname: 'failed-precondition',
  notModerator: 'permission-denied',
  postGone: 'not-found',
  postTooSoon: 'resource-exhausted',
  alreadySent: 'already-exists',
  mailTooSoon: 'resource-exhausted',
  mailLimit: 'resource-exhausted',
  mailBusy: 'resource-exhausted',
  mailFailed: 'unavailable',
  wrongCode: 'permission-denied',
  codeExpired: 'permission-denied',
  accountDisabled: 'permission-denied',
};

export function refusal(reason: Refusal, waitSeconds = 0): HttpsError {
  return new HttpsError(STATUS[reason], reason, { reason, waitSeconds });
}

export function dataOf<Data>(request: CallableRequest, schema: z.ZodMiniType<Data>): Data {
  const parsed = schema.safeParse(request.data);
  if (!parsed.success) throw refusal('invalid');
  return parsed.data;
}

export async function findUser(
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([identifier])).users[0];
}

/** The caller's account as it is now: a token outlives a deletion or a lost role by an hour. */
export async function verifiedCaller({ auth }: CallableRequest): Promise<UserRecord> {
  const user = auth && (await findUser({ uid: auth.uid }));
  if (!user) throw refusal('signedOut');
  if (user.disabled) throw refusal('accountDisabled');
  if (!user.emailVerified || !auth.token.email_verified) throw refusal('unverified');
  return user;
}
