import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { LENGTHS, SECONDS_BETWEEN } from '@/lib/board';

import { EVERYONE, forEveryone, NOBODY, VERIFIED, whoCan } from './support/rules';

const fieldsBy = (uid, postId = 'open') => ({
  postId,
  authorId: uid,
  authorNick: uid,
  body: '謝謝分享',
  createdAt: serverTimestamp(),
});
const stamp = (postId = 'open') => ({ at: serverTimestamp(), postId, commentId: 'new' });
const batchBy = (db, uid, fields = {}, postId = 'open') =>
  writeBatch(db)
    .set(doc(db, `posts/${postId}/comments/new`), { ...fieldsBy(uid, postId), ...fields })
    .set(doc(db, 'commentLimits', uid), stamp(postId));
const comment = (fields?, postId?) => (db, uid) => batchBy(db, uid, fields, postId).commit();
const lastCommented = (secondsAgo) =>
  forEveryone(
    (uid) => `commentLimits/${uid}`,
    () => ({ ...stamp(), at: new Date(Date.now() - secondsAgo * 1000) }),
  );

describe('comments', () => {
  it('shows them to whoever can read their post', async () => {
    const list = (id) => whoCan((db) => getDocs(collection(db, 'posts', id, 'comments')));
    expect(await list('open')).toEqual(EVERYONE);
    expect(await list('hidden')).toEqual(['owner', 'moderator']);
    expect(await list('gone')).toEqual(NOBODY);
    expect(await whoCan((db) => getDocs(collectionGroup(db, 'comments')))).toEqual(NOBODY);
  });

  it.each([
    ['one character', '好'],
    ['several lines', '第一行\n\n第二行 👨‍👩‍👧'],
    ['the longest text, in code points', '𠮷'.repeat(LENGTHS.comment.max)],
  ])('takes %s from verified members', async (_, body) => {
    expect(await whoCan(comment({ body }))).toEqual(VERIFIED);
  });

  it.each([
    ['a forged author', { authorId: 'someone' }],
    ['a forged nickname', { authorNick: '林老師' }],
    ['a forged time', { createdAt: new Date('2100-01-01') }],
    ['another post’s id', { postId: 'hidden' }],
    ['a status', { status: 'visible' }],
    ['a report count', { reportCount: 0 }],
    ['a role', { role: 'moderator' }],
    ['a paid feature', { plan: 'paid' }],
    ['no text', { body: '' }],
    ['blank text', { body: ' \u3000\n\u200B' }],
    ['a number for text', { body: 8 }],
    ['over-long text', { body: '字'.repeat(LENGTHS.comment.max + 1) }],
  ])('refuses %s', async (_, fields) => {
    expect(await whoCan(comment(fields))).toEqual(NOBODY);
  });

  it.each(['hidden', 'gone'])('takes none on the %s post', async (postId) => {
    expect(await whoCan(comment({}, postId))).toEqual(NOBODY);
  });

  it('lets the author delete one, and nobody edit it', async () => {
    const first = (db) => doc(db, 'posts/open/comments/first');
    expect(await whoCan((db) => deleteDoc(first(db)))).toEqual(['owner']);
    expect(await whoCan((db) => updateDoc(first(db), { body: '改過' }))).toEqual(NOBODY);
  });
});

describe('the limit on comments', () => {
  it('refuses a comment straight after another, and takes one after the pause', async () => {
    const twice = async (db, uid) => {
      await setDoc(doc(db, 'commentLimits', uid), stamp());
      await comment()(db, uid);
    };
    expect(await whoCan(twice)).toEqual(NOBODY);
    expect(await whoCan(comment(), lastCommented(SECONDS_BETWEEN.comments))).toEqual(VERIFIED);
  });

  it('refuses a comment that does not move the limit on', async () => {
    const bare = (db, uid) => setDoc(doc(db, 'posts/open/comments/new'), fieldsBy(uid));
    expect(await whoCan(bare)).toEqual(NOBODY);
    expect(await whoCan(bare, lastCommented(3600))).toEqual(NOBODY);
  });

  it('refuses two comments in one batch', async () => {
    const pair = (db, uid) =>
      batchBy(db, uid).set(doc(db, 'posts/open/comments/second'), fieldsBy(uid)).commit();
    expect(await whoCan(pair)).toEqual(NOBODY);
  });

  it('cannot be back-dated, padded or deleted, or used by others', async () => {
    const owners = (db) => doc(db, 'commentLimits/owner');
    const write = (fields) => whoCan((db) => setDoc(owners(db), { ...stamp(), ...fields }));
    expect(await write({})).toEqual(['owner']);
    expect(await write({ at: new Date(0) })).toEqual(NOBODY);
    expect(await write({ plan: 'paid' })).toEqual(NOBODY);
    expect(await write({ postId: 'x'.repeat(1000) })).toEqual(NOBODY);
    expect(await whoCan((db) => deleteDoc(owners(db)), lastCommented(3600))).toEqual(NOBODY);
    expect(await whoCan((db) => getDoc(owners(db)), lastCommented(3600))).toEqual(['owner']);
  });
});
