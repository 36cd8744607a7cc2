import { randomInt, timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { CODE, REQUESTS, SECONDS_BETWEEN, secondsToWait } from '@/lib/board';

import { accountForProvenAddress } from './accounts';
import { dataOf, refusal } from './calls';
import { collection, commitGuarded, DAY_MS, HOUR_MS, inADay, writeGuarded } from './database';
import { codeHash, mailboxHash } from './hashes';
import { mailCode } from './mail';
import { HASH_KEY, MAILS_PER_HOUR, RUNTIME, SMTP_URL } from './settings';

/** Takes one mail from the mailbox's allowance and from the hour's, or refuses. */
function reserveMail(mailbox: string, now: number): Promise<void> {
  return commitGuarded(async (batch) => {
    const [entry, hour] = await getFirestore().getAll(
      collection('codes').doc(mailbox),
      collection('mailCounts').doc(String(Math.floor(now / HOUR_MS))),
    );
    const sentAt = ((entry.get('sentAt') ?? []) as number[]).filter((at) => at > now - DAY_MS);
    const count: number = hour.get('count') ?? 0;

    if (sentAt.length >= CODE.mailsPerDay) throw refusal('mailLimit');
    const wait = secondsToWait(sentAt.at(-1) ?? 0, SECONDS_BETWEEN.mails, now);
    if (wait > 0) throw refusal('mailTooSoon', wait);
    if (count >= MAILS_PER_HOUR.value()) throw refusal('mailBusy');

    writeGuarded(batch, entry, { sentAt: [...sentAt, now], discardAt: inADay() });
    writeGuarded(batch, hour, { count: count + 1, discardAt: inADay() });
  });
}

/** Answers alike whether or not the address has an account. */
export const sendCode = onCall(
  { ...RUNTIME, secrets: [HASH_KEY, SMTP_URL] },
  async (request): Promise<void> => {
    const { email, language } = dataOf(request, REQUESTS.sendCode);
    const entry = collection('codes').doc(mailboxHash(email));
    const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
    const now = Date.now();

    await reserveMail(entry.id, now);
    try {
      await mailCode(email, code, language);
    } catch (error) {
      // The server's own words may quote the address, so they stay out of the log.
      const { code: cause, responseCode } = error as { code?: string; responseCode?: number };
      logError('The SMTP server did not take the mail.', { cause, responseCode });
      await entry.update({ sentAt: FieldValue.arrayRemove(now) });
      throw refusal('mailFailed');
    }

    // Only now, or each failed mail would bring fresh tries outside the allowance.
    await entry.update({
      hash: codeHash(email, code),
      expiresAt: now + CODE.minutes * 60_000,
      triesLeft: CODE.tries,
    });
  },
);

/** The try is stored before its result is told, so parallel guesses gain nothing. */
function spendTry(email: string, code: string): Promise<boolean> {
  return commitGuarded(async (batch) => {
    const entry = await collection('codes').doc(mailboxHash(email)).get();
    const { hash, expiresAt, triesLeft } = entry.data() ?? {};
    if (!triesLeft || expiresAt <= Date.now()) throw refusal('codeExpired');

    const isRight = timingSafeEqual(Buffer.from(hash), Buffer.from(codeHash(email, code)));
    writeGuarded(batch, entry, { triesLeft: isRight ? 0 : triesLeft - 1 });
    return isRight;
  });
}

/** Trades a mailed code for a custom token. */
export const redeemCode = onCall(
  { ...RUNTIME, secrets: [HASH_KEY] },
  async (request): Promise<string> => {
    const { email, code } = dataOf(request, REQUESTS.redeemCode);
    if (!(await spendTry(email, code))) throw refusal('wrongCode');
    return getAuth().createCustomToken(await accountForProvenAddress(email, request.auth?.uid));
  },
);
