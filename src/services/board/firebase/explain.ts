import { BoardError, type BoardErrorCode, refusalSchema } from '@/lib/board';

const CODES: Partial<Record<string, BoardErrorCode>> = {
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/email-already-in-use': 'addressTaken',
  'auth/invalid-email': 'invalid',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyTries',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
  'functions/unauthenticated': 'signedOut',
  'permission-denied': 'refused',
};

/** Whatever has no reason of its own is the network's fault or the server's, and worth a retry. */
export function explain(error: unknown): BoardError {
  if (error instanceof BoardError) return error;
  const { code = '', details } = error as { code?: string; details?: unknown };
  const refusal = refusalSchema.safeParse(details).data;
  return new BoardError(refusal?.reason ?? CODES[code] ?? 'unreachable', refusal?.waitSeconds);
}

/** The rules give no reason for a refusal. This yields undefined for one, so it can be looked into. */
export function unlessRefused<Result>(request: Promise<Result>): Promise<Result | undefined> {
  return request.catch((error: unknown) => {
    if (explain(error).code === 'refused') return undefined;
    throw error;
  });
}

export async function isAllowed(write: Promise<void>): Promise<boolean> {
  return (await unlessRefused(write.then(() => true))) ?? false;
}
