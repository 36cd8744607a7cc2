import { createHmac } from 'node:crypto';

import { mailboxOf } from '@/lib/board';

import { HASH_KEY } from './settings';

/** Keyed, since a plain hash of six digits or of an address is soon guessed. */
function hash(...parts: string[]): string {
  return createHmac('sha256', HASH_KEY.value()).update(parts.join('\n')).digest('hex');
}

export function mailboxHash(email: string): string {
  return hash('mailbox', mailboxOf(email));
}

export function codeHash(email: string, code: string): string {
  return hash('code', email, code);
}
