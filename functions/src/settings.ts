import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from '@/lib/board';

/** The cap on instances bounds what a flood of calls can cost. */
export const RUNTIME = { region: FUNCTIONS_REGION, maxInstances: 10 };

export const SMTP_URL = defineSecret('SMTP_URL');
export const HASH_KEY = defineSecret('HASH_KEY');
export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes, as in: Sinan <codes@example.com>',
});
export const MAILS_PER_HOUR = defineInt('MAILS_PER_HOUR', {
  description: 'The most codes mailed in an hour, to all addresses together',
  default: 200,
});
