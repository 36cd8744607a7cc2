import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { countReport } from '../../functions/src/reports';
import { admin, afterCounting, newMember, newPhone, outcome, several } from './support/people';

async function postOnBoard() {
  const author = await newMember();
  return { author, postId: await admin.addPost(author, { title: '特價', body: '要買要快' }) };
}

async function reportBy(people, postId) {
  await Promise.all(people.map((person) => person.posts.report(postId)));
  return afterCounting(postId);
}

const idsIn = async (person, list) => (await person.posts.list(list)).items.map(({ id }) => id);
const operator = (words) => promisify(exec)(`npm run --silent moderator -- ${words} demo-sinan`);

describe('reports', () => {
  it('leaves a post up at four, however often they repeat, and hides it at the fifth', async () => {
    const { author, postId } = await postOnBoard();
    const [fifth, ...four] = await several(5, () => newMember());

    await reportBy(four, postId);
    expect(await reportBy(four, postId)).toMatchObject({ status: 'visible', reportCount: 4 });
    expect(await reportBy([fifth], postId)).toMatchObject({ status: 'hidden', reportCount: 5 });

    expect(await idsIn(newPhone(), 'visible')).not.toContain(postId);
    expect(await outcome(fifth.posts.report(postId))).toBe('postGone');
    expect(await idsIn(author, 'mine')).toEqual([postId]);
  });

  it.each([5, 8])('hides at exactly five of %i parallel reports', async (count) => {
    const { postId } = await postOnBoard();
    const people = await several(count, () => newMember());
    await Promise.all(people.map((person) => outcome(person.posts.report(postId))));
    expect(await afterCounting(postId)).toMatchObject({ status: 'hidden', reportCount: 5 });
  });

  it('counts once when the trigger fires twice', async () => {
    process.env.HASH_KEY = randomUUID();
    const { postId } = await postOnBoard();
    const reporter = await newMember();
    const fire = () => countReport.run({ params: { reportId: `${postId}_${reporter.uid}` } });

    await reporter.posts.report(postId);
    await several(2, fire);
    await fire();
    expect(await afterCounting(postId)).toMatchObject({ reportCount: 1, needsReview: true });
  });

  it('cannot be multiplied by throw-away sign-ups or by aliases of one inbox', async () => {
    const { postId } = await postOnBoard();
    const name = randomUUID();
    const unverified = await newMember({ isVerified: false });
    const aliases = await several(5, (i) => newMember({ email: `${name}+${i}@example.test` }));

    expect(await outcome(unverified.posts.report(postId))).toBe('unverified');
    expect(await reportBy(aliases, postId)).toMatchObject({ status: 'visible', reportCount: 1 });
  });
});

describe('moderators', () => {
  it('restore a post from the queue, and the same five cannot hide it again', async () => {
    const { postId } = await postOnBoard();
    const moderator = await newMember({ isModerator: true });
    const five = await several(5, () => newMember());
    await reportBy(five, postId);
    expect(await idsIn(moderator, 'reported')).toContain(postId);

    await moderator.posts.moderate({ postId, verdict: 'restore' });
    expect(await idsIn(moderator, 'reported')).not.toContain(postId);
    expect(await reportBy(five, postId)).toMatchObject({ status: 'visible', reportCount: 0 });

    await five[0].account.delete();
    expect(await afterCounting(postId)).toMatchObject({ reportCount: 0 });
  });

  it('hide a post, which nobody else can do or undo', async () => {
    const { author, postId } = await postOnBoard();
    const moderator = await newMember({ isModerator: true });
    await moderator.posts.moderate({ postId, verdict: 'hide' });

    const restore = { postId, verdict: 'restore' };
    expect(await outcome(author.posts.moderate(restore))).toBe('notModerator');
    expect(await outcome(newPhone().posts.moderate(restore))).toBe('signedOut');
    expect(await newPhone().posts.get(postId)).toBeNull();
    expect(await idsIn(moderator, 'hidden')).toContain(postId);
  });

  it('are made and removed by the operator, and an old token keeps no power', async () => {
    const { author, postId } = await postOnBoard();
    await operator(`grant ${author.email}`);
    expect(await author.account.member()).toMatchObject({ isModerator: true });

    await operator(`remove ${author.email}`);
    expect(await outcome(author.posts.moderate({ postId, verdict: 'hide' }))).toBe('notModerator');
    expect(await author.account.member()).toMatchObject({ isModerator: false });
  });

  it('must have proved their address', async () => {
    const { email } = await newMember({ isVerified: false });
    await expect(operator(`grant ${email}`)).rejects.toMatchObject({
      stderr: expect.stringContaining('is not verified'),
    });
  });
});
