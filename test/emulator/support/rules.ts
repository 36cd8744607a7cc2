import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { testProject } from './backend';

const TOKENS = {
  unverified: { email_verified: false },
  owner: { email_verified: true },
  other: { email_verified: true },
  moderator: { email_verified: true, moderator: true },
  deleted: { email_verified: true },
};

export const EVERYONE = ['stranger', ...Object.keys(TOKENS)];
export const VERIFIED = ['owner', 'other', 'moderator'];
export const NOBODY = [];

const byOwner = { authorId: 'owner', authorNick: 'owner', body: '內文', createdAt: new Date(0) };
const BOARD = {
  ...Object.fromEntries(EVERYONE.map((uid) => [`users/${uid}`, { nickname: uid }])),
  'closedAccounts/deleted': {},
  'posts/open': { ...byOwner, title: '標題', status: 'visible', reportCount: 0 },
  'posts/open/comments/first': { ...byOwner, postId: 'open' },
  'posts/hidden': { ...byOwner, title: '標題', status: 'hidden', reportCount: 5 },
  'posts/hidden/comments/first': { ...byOwner, postId: 'hidden' },
  'posts/gone/comments/first': { ...byOwner, postId: 'gone' },
};

let environment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  const { host, ports } = testProject.emulators;
  const rules = readFileSync(path.resolve(__dirname, '../../../functions/firestore.rules'), 'utf8');
  // A project of its own, where no trigger fires.
  environment = await initializeTestEnvironment({
    projectId: 'demo-sinan-rules',
    firestore: { host, port: ports.firestore, rules },
  });
  databases = { stranger: environment.unauthenticatedContext().firestore() };
  for (const [uid, token] of Object.entries(TOKENS)) {
    databases[uid] = environment.authenticatedContext(uid, token).firestore();
  }
});

afterAll(() => environment.cleanup());

async function lay(documents) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [name, fields] of Object.entries(documents)) {
      if (fields) batch.set(doc(db, name), fields);
    }
    return batch.commit();
  });
}

/** One document for each person; null leaves it out. */
export const forEveryone = (pathOf, fieldsOf) =>
  Object.fromEntries(EVERYONE.map((uid) => [pathOf(uid), fieldsOf(uid)]));

/** Lets each person try `act` on the same board, and names those whom the rules let through. */
export async function whoCan(act, documents = {}) {
  const allowed = [];
  let isLaid = false;
  for (const uid of EVERYONE) {
    if (!isLaid) await lay({ ...BOARD, ...documents });
    try {
      await act(databases[uid], uid);
      allowed.push(uid);
      isLaid = false;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      isLaid = true;
    }
  }
  return allowed;
}
