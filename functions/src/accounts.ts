import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { region } from 'firebase-functions/v1';

import { REQUESTS } from '@/lib/board';

import { dataOf, findUser, refusal } from './calls';
import { collection, deleteAll, inADay } from './database';
import { withdrawReport } from './reports';
import { RUNTIME } from './settings';

async function clearAccount(uid: string): Promise<void> {
  // These two come first: without them the account's token could still write.
  await collection('closedAccounts').doc(uid).set({ discardAt: inADay() });
  await collection('users').doc(uid).delete();

  const reports = await collection('reports').where('reporterId', '==', uid).select().get();
  await Promise.all([
    ...reports.docs.map(({ ref }) => withdrawReport(ref)),
    deleteAll(collection('posts').where('authorId', '==', uid)),
    deleteAll(getFirestore().collectionGroup('comments').where('authorId', '==', uid)),
    collection('rateLimits').doc(uid).delete(),
    collection('commentLimits').doc(uid).delete(),
  ]);
}

/** The sign-in goes last, so that its owner can try again if this fails half way. */
async function closeAccount(uid: string): Promise<void> {
  await clearAccount(uid);
  if (await findUser({ uid })) await getAuth().deleteUser(uid);
}

/** The uid for someone who has just shown that they read the mail of `email`. */
export async function accountForProvenAddress(email: string, callerUid?: string): Promise<string> {
  const user = await findUser({ email });
  if (user?.disabled) throw refusal('accountDisabled');
  if (user?.emailVerified) return user.uid;
  if (user && user.uid === callerUid) {
    await getAuth().updateUser(user.uid, { emailVerified: true });
    return user.uid;
  }

  // Anyone could have registered this address. Their password must not open its owner's account.
  if (user) await closeAccount(user.uid);
  return (await getAuth().createUser({ email, emailVerified: true })).uid;
}

export const deleteAccount = onCall(RUNTIME, async (request): Promise<void> => {
  if (!request.auth) throw refusal('signedOut');
  dataOf(request, REQUESTS.deleteAccount);
  await closeAccount(request.auth.uid);
});

/** Accounts are also deleted in the console, or straight through Auth. Only v1 has this trigger. */
export const clearDeletedAccount = region(RUNTIME.region)
  .runWith({ failurePolicy: true, maxInstances: RUNTIME.maxInstances })
  .auth.user()
  .onDelete(({ uid }) => clearAccount(uid));
