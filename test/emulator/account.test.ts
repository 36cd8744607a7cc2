import { randomUUID } from 'node:crypto';

import { confirmPasswordReset } from 'firebase/auth';

import { testProject } from './support/backend';
import {
  admin,
  afterCounting,
  countOf,
  eventually,
  newAddress,
  newMember,
  newPhone,
  newPost,
  outcome,
  reportsOn,
  several,
  stored,
} from './support/people';

describe('passwords', () => {
  it('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await newMember();
    const signIn = (address) => newPhone().account.signIn({ email: address, password: 'mistaken' });
    expect(await outcome(signIn(email))).toBe('wrongPassword');
    expect(await outcome(signIn(newAddress()))).toBe('wrongPassword');
  });

  it('lets a sign-up be repeated by its owner, and by nobody else', async () => {
    const form = { email: newAddress(), password: randomUUID(), nickname: '蘭姨' };
    const member = await newPhone().account.signUp(form);
    expect(await newPhone().account.signUp(form)).toEqual(member);
    const other = { ...form, password: randomUUID() };
    expect(await outcome(newPhone().account.signUp(other))).toBe('addressTaken');
  });

  it('resets a forgotten password by a mailed link', async () => {
    const member = await newMember();
    const phone = newPhone();
    await phone.account.sendPasswordReset(member.email, 'zh-Hant');

    const { host, ports } = testProject.emulators;
    const links = await fetch(
      `http://${host}:${ports.auth}/emulator/v1/projects/demo-sinan/oobCodes`,
    );
    const { oobCode } = (await links.json()).oobCodes.find(({ email }) => email === member.email);
    const password = randomUUID();
    await confirmPasswordReset(phone.auth, oobCode, password);

    expect(await outcome(phone.account.signIn(member))).toBe('wrongPassword');
    expect(await phone.account.signIn({ ...member, password })).toMatchObject({ uid: member.uid });
  });
});

describe.each([
  ['in the app', (member) => member.account.delete()],
  ['straight through Auth', (member) => member.auth.currentUser.delete()],
])('deleting an account %s', (_, remove) => {
  it('takes its posts, comments and reports along, and its old token writes nothing', async () => {
    const [leaver, other] = await several(2, () => newMember());
    const secondPhone = newPhone();
    await secondPhone.account.signIn(leaver);
    const own = await leaver.posts.create(newPost());
    const others = await other.posts.create(newPost());
    await leaver.comments.create({ id: randomUUID(), postId: others.id, body: '再見' });
    await admin.addComment(other, own.id, { body: '保重' });
    await admin.addComment(other, others.id, { body: '留下' });
    await leaver.posts.report(others.id);
    expect(await afterCounting(others.id)).toMatchObject({ reportCount: 1 });

    await remove(leaver);

    await eventually(async () => {
      expect(await stored(`posts/${own.id}`)).toBeUndefined();
      expect(await countOf(admin.db.collection(`posts/${own.id}/comments`))).toBe(0);
      expect((await other.comments.list(others.id)).items).toMatchObject([{ body: '留下' }]);
      expect(await countOf(reportsOn(others.id))).toBe(0);
      for (const name of ['users', 'rateLimits', 'commentLimits']) {
        expect(await stored(`${name}/${leaver.uid}`)).toBeUndefined();
      }
    });
    expect(await other.posts.get(others.id)).toMatchObject({ reportCount: 0, needsReview: false });
    expect(await outcome(newPhone().account.signIn(leaver))).toBe('wrongPassword');
    expect(await outcome(secondPhone.posts.create(newPost()))).toBe('signedOut');
    expect(await outcome(secondPhone.account.setNickname('回來'))).toBe('refused');
  });
});
