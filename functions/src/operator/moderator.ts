import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { addressForm } from '@/lib/board';

import { findUser } from '../calls';

const USAGE = 'Usage: npm run moderator -- <grant|remove> <e-mail address> <project id>';

async function run([action, address, projectId]: string[]): Promise<string> {
  const email = addressForm.safeParse({ email: address }).data?.email;
  if (!['grant', 'remove'].includes(action) || !email || !projectId) throw new Error(USAGE);
  const moderator = action === 'grant';

  initializeApp({ projectId });
  const user = await findUser({ email });
  if (!user) throw new Error(`${email} has no account in ${projectId}.`);
  if (moderator && !user.emailVerified) throw new Error(`${email} is not verified yet.`);

  await getAuth().setCustomUserClaims(user.uid, { ...user.customClaims, moderator });
  return `${email} is ${moderator ? 'now' : 'no longer'} a moderator.`;
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
