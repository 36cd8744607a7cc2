import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { LENGTHS } from '@/lib/board';

import { EVERYONE, forEveryone, NOBODY, VERIFIED, whoCan } from './support/rules';

const SIGNED_IN = ['unverified', ...VERIFIED];
const PRIVILEGES = [{ role: 'moderator' }, { moderator: true }, { plan: 'paid' }, { adFree: true }];

describe('posts', () => {
  const list = (...filters) => whoCan((db) => getDocs(query(collection(db, 'posts'), ...filters)));

  it('shows a visible post to all, and a hidden one to its author and moderators', async () => {
    expect(await whoCan((db) => getDoc(doc(db, 'posts/open')))).toEqual(EVERYONE);
    expect(await whoCan((db) => getDoc(doc(db, 'posts/hidden')))).toEqual(['owner', 'moderator']);
  });

  it('refuses every list that could hold another person’s hidden post', async () => {
    expect(await list(where('status', '==', 'visible'))).toEqual(EVERYONE);
    expect(await list(where('authorId', '==', 'owner'))).toEqual(['owner', 'moderator']);
    expect(await list(where('status', '==', 'hidden'))).toEqual(['moderator']);
    expect(await list(where('needsReview', '==', true))).toEqual(['moderator']);
    expect(await list()).toEqual(['moderator']);
  });

  it('lets nobody create one past the function', async () => {
    const create = (db, uid) =>
      setDoc(doc(db, 'posts/new'), {
        authorId: uid,
        authorNick: uid,
        title: '標題',
        body: '內文',
        createdAt: serverTimestamp(),
        status: 'visible',
        reportCount: 0,
      });
    expect(await whoCan(create)).toEqual(NOBODY);
  });

  it.each([
    { authorId: 'other' },
    { authorNick: 'moderator' },
    { createdAt: new Date('2100-01-01') },
    { status: 'visible' },
    { reportCount: 0 },
    { needsReview: false },
    { title: '改過' },
    ...PRIVILEGES,
  ])('lets nobody set %j', async (fields) => {
    expect(await whoCan((db) => updateDoc(doc(db, 'posts/hidden'), fields))).toEqual(NOBODY);
  });

  it.each(['open', 'hidden'])('lets only the author delete the %s post', async (id) => {
    expect(await whoCan((db) => deleteDoc(doc(db, 'posts', id)))).toEqual(['owner']);
  });
});

describe('users', () => {
  const users = (fields) =>
    forEveryone(
      (uid) => `users/${uid}`,
      () => fields,
    );
  const create = (fields) =>
    whoCan((db, uid) => setDoc(doc(db, 'users', uid), fields), users(null));
  const update = (fields, documents?) =>
    whoCan((db, uid) => updateDoc(doc(db, 'users', uid), fields), documents);

  it('opens a document to its owner alone, and lists none', async () => {
    const rename = (db) => setDoc(doc(db, 'users/owner'), { nickname: '新名' });
    expect(await whoCan((db) => getDoc(doc(db, 'users/owner')))).toEqual(['owner']);
    expect(await whoCan(rename)).toEqual(['owner']);
    expect(await whoCan(rename, users(null))).toEqual(['owner']);
    expect(await whoCan((db) => getDocs(collection(db, 'users')))).toEqual(NOBODY);
  });

  it.each(['阿誠', 'Mei Ling', '𠮷'.repeat(LENGTHS.nickname.max)])(
    'takes the nickname %s',
    async (nickname) => {
      expect(await create({ nickname })).toEqual(SIGNED_IN);
      expect(await update({ nickname })).toEqual(SIGNED_IN);
    },
  );

  it.each([
    '誠',
    '𠮷',
    '誠'.repeat(LENGTHS.nickname.max + 1),
    ' 誠',
    '\u3164\u200B',
    '阿\n誠',
    '阿\u202E誠',
    12,
  ])('refuses the nickname %j', async (nickname) => {
    expect(await create({ nickname })).toEqual(NOBODY);
    expect(await update({ nickname })).toEqual(NOBODY);
  });

  it.each([...PRIVILEGES, { email: 'a@example.test' }])('lets nobody add %j', async (fields) => {
    expect(await create({ nickname: '阿誠', ...fields })).toEqual(NOBODY);
    expect(await update(fields)).toEqual(NOBODY);
  });

  it('keeps what the server wrote from being changed or dropped', async () => {
    const paid = users({ nickname: '阿誠', plan: 'trial' });
    expect(await update({ nickname: '新名' }, paid)).toEqual(SIGNED_IN);
    expect(await update({ plan: 'paid' }, paid)).toEqual(NOBODY);
    expect(await update({ plan: deleteField() }, paid)).toEqual(NOBODY);
    expect(await whoCan((db, uid) => deleteDoc(doc(db, 'users', uid)), paid)).toEqual(NOBODY);
  });
});

describe('reports', () => {
  const report =
    (postId, fields = {}, suffix = '') =>
    (db, uid) =>
      setDoc(
        doc(db, 'reports', `${postId}_${uid}${suffix}`),
        { postId, reporterId: uid, ...fields },
        { merge: true },
      );
  const counted = { 'reports/open_other': { postId: 'open', reporterId: 'other', counted: true } };

  it('takes one from any verified member but the author, also a second time', async () => {
    expect(await whoCan(report('open'))).toEqual(['other', 'moderator']);
    expect(await whoCan(report('open'), counted)).toEqual(['other', 'moderator']);
  });

  it.each(['hidden', 'gone'])('takes none about the %s post', async (postId) => {
    expect(await whoCan(report(postId))).toEqual(NOBODY);
  });

  it('takes none under a second id, or in another person’s name', async () => {
    expect(await whoCan(report('open', {}, '2'))).toEqual(NOBODY);
    expect(await whoCan((db) => report('open')(db, 'other'))).toEqual(['other']);
  });

  it.each([{ counted: false }, { mailbox: 'x' }, { reporterId: 'x' }, ...PRIVILEGES])(
    'lets nobody set %j',
    async (fields) => {
      expect(await whoCan(report('open', fields), counted)).toEqual(NOBODY);
    },
  );

  it('lets nobody read or delete one', async () => {
    const one = (db) => doc(db, 'reports/open_other');
    expect(await whoCan((db) => getDoc(one(db)), counted)).toEqual(NOBODY);
    expect(await whoCan((db) => deleteDoc(one(db)), counted)).toEqual(NOBODY);
    expect(await whoCan((db) => getDocs(collection(db, 'reports')), counted)).toEqual(NOBODY);
  });
});

describe.each(['rateLimits', 'codes', 'mailCounts', 'closedAccounts', 'roles'])('%s', (name) => {
  it('is closed to every client', async () => {
    const own = forEveryone(
      (uid) => `${name}/${uid}`,
      () => ({ count: 1 }),
    );
    const write = (db, uid) => setDoc(doc(db, name, uid), { count: 0 });
    expect(await whoCan(write)).toEqual(NOBODY);
    expect(await whoCan(write, own)).toEqual(NOBODY);
    expect(await whoCan((db, uid) => getDoc(doc(db, name, uid)), own)).toEqual(NOBODY);
    expect(await whoCan((db, uid) => deleteDoc(doc(db, name, uid)), own)).toEqual(NOBODY);
  });
});
