import { randomUUID } from 'node:crypto';

import { explain } from '@/services/board/firebase';

import {
  admin,
  countOf,
  eventually,
  newMember,
  newPhone,
  newPost,
  outcome,
  reportsOn,
  several,
  stored,
} from './support/people';

const postsBy = ({ uid }) => admin.db.collection('posts').where('authorId', '==', uid);
const lastPosted = ({ uid }, secondsAgo) =>
  admin.db.doc(`rateLimits/${uid}`).set({ lastPostAt: new Date(Date.now() - secondsAgo * 1000) });

describe('posting', () => {
  it('puts the tidied post at the top, under the name that the server knows', async () => {
    const author = await newMember({ nickname: '蘭姨' });
    const post = await author.posts.create({ ...newPost(), title: '　<b>入宅</b> ' });

    expect((await newPhone().posts.list('visible')).items[0]).toEqual(post);
    expect(await stored(`posts/${post.id}`)).toEqual({
      authorId: author.uid,
      authorNick: '蘭姨',
      title: '<b>入宅</b>',
      body: '辰時進門。',
      createdAt: expect.anything(),
      status: 'visible',
      reportCount: 0,
      needsReview: false,
    });
  });

  it('needs a verified address and a nickname', async () => {
    const unverified = await newMember({ isVerified: false });
    const nameless = await newMember();
    await admin.db.doc(`users/${nameless.uid}`).delete();

    expect(await outcome(newPhone().posts.create(newPost()))).toBe('signedOut');
    expect(await outcome(unverified.posts.create(newPost()))).toBe('unverified');
    expect(await outcome(nameless.posts.create(newPost()))).toBe('noNickname');
  });

  it('refuses bad and forged fields without using up the minute', async () => {
    const author = await newMember();
    for (const fields of [
      { title: ' ' },
      { title: '字'.repeat(61) },
      { body: '字'.repeat(2001) },
      { id: 'a/comments/b' },
      { authorId: 'someone' },
      { authorNick: '林老師' },
      { createdAt: 0 },
      { status: 'hidden' },
      { reportCount: -100 },
    ]) {
      expect(await outcome(author.posts.create({ ...newPost(), ...fields }))).toBe('invalid');
    }
    const longest = { ...newPost(), title: '𠮷'.repeat(60), body: '🧧'.repeat(2000) };
    expect(await author.posts.create(longest)).toMatchObject(longest);
  });

  it('allows one post a minute, and deleting does not reset it', async () => {
    const author = await newMember();
    await author.posts.delete((await author.posts.create(newPost())).id);
    expect(await outcome(author.posts.create(newPost()))).toBe('postTooSoon');

    await lastPosted(author, 20);
    const { waitSeconds } = await author.posts.create(newPost()).catch(explain);
    expect(waitSeconds).toBeGreaterThan(0);
    expect(waitSeconds).toBeLessThanOrEqual(40);

    await lastPosted(author, 60);
    expect(await outcome(author.posts.create(newPost()))).toBe('done');
  });

  it('leaves exactly one of 20 parallel posts', async () => {
    const author = await newMember();
    // The emulator starts a process for each call in flight, which must not eat into the minute.
    await several(20, () => outcome(author.posts.create({ ...newPost(), title: '' })));

    const outcomes = await several(20, () => outcome(author.posts.create(newPost())));
    expect(outcomes.sort()).toEqual(['done', ...Array(19).fill('postTooSoon')]);
    expect(await countOf(postsBy(author))).toBe(1);
  });

  it('posts once when a reply was lost, and never passes a changed text off as sent', async () => {
    const [author, other] = await several(2, () => newMember());
    const draft = newPost();
    const first = await author.posts.create(draft);

    expect(await author.posts.create(draft)).toEqual(first);
    expect(await outcome(author.posts.create({ ...draft, body: '改過' }))).toBe('alreadySent');
    expect(await outcome(other.posts.create(draft))).toBe('alreadySent');
    expect((await author.posts.list('mine')).items).toEqual([first]);
  });
});

describe('reading', () => {
  it('pages through posts of the same instant, and skips malformed ones', async () => {
    const author = await newMember();
    const fields = { title: '標題', body: '內文', createdAt: new Date('2020-01-01') };
    const ids = await several(45, () => admin.addPost(author, fields));
    await several(21, () => admin.addPost(author, { ...fields, createdAt: 'yesterday' }));
    await admin.addPost(author, { ...fields, title: null });

    let page = await author.posts.list('mine');
    const read = [...page.items];
    expect(read.length).toBeGreaterThan(0);
    while (page.next) read.push(...(page = await page.next()).items);
    expect(read.map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});

describe('commenting', () => {
  it('posts once on a retry, and names the reason for each refusal', async () => {
    const member = await newMember({ nickname: '靜心' });
    const postId = await admin.addPost(member, { title: '標題', body: '內文' });
    const comment = { id: randomUUID(), postId, body: '謝謝' };
    const send = (fields) => outcome(member.comments.create({ ...comment, ...fields }));

    expect(await send({})).toBe('done');
    expect(await send({ id: randomUUID() })).toBe('commentTooSoon');
    expect(await send({})).toBe('done');
    expect(await send({ body: '改過' })).toBe('alreadySent');
    expect((await newPhone().comments.list(postId)).items).toMatchObject([
      { ...comment, authorNick: '靜心' },
    ]);

    await admin.db.doc(`posts/${postId}`).update({ status: 'hidden' });
    expect(await send({ id: randomUUID() })).toBe('postGone');
  });
});

describe('deleting a post', () => {
  it('is for its author, and leaves no comments or reports', async () => {
    const [author, other] = await several(2, () => newMember());
    const { id } = await author.posts.create(newPost());
    await several(30, () => admin.addComment(other, id, { body: '好' }));
    await other.posts.report(id);

    expect(await outcome(other.posts.delete(id))).toBe('refused');
    expect(await outcome(author.posts.delete(id))).toBe('done');
    expect(await outcome(author.posts.delete(id))).toBe('done');

    expect(await other.posts.get(id)).toBeNull();
    await eventually(async () => {
      expect(await countOf(admin.db.collection(`posts/${id}/comments`))).toBe(0);
      expect(await countOf(reportsOn(id))).toBe(0);
    });
  });
});
