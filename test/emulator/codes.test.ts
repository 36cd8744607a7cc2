import { randomUUID } from 'node:crypto';

import { codeMailedTo, mailsTo } from './support/backend';
import {
  admin,
  newAddress,
  newMember,
  newPhone,
  newPost,
  outcome,
  several,
} from './support/people';

const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const send = (email, language = 'en') => outcome(newPhone().account.sendCode(email, language));
const redeem = (email, code) => outcome(newPhone().account.redeemCode(email, code));
const onlyEntry = async () => (await admin.db.collection('codes').get()).docs[0];

async function codeFor(email) {
  expect(await send(email)).toBe('done');
  return codeMailedTo(email);
}

async function letMinutesPass(minutes) {
  const entry = await onlyEntry();
  await entry.ref.update({
    sentAt: entry.get('sentAt').map((at) => at - minutes * 60_000),
    expiresAt: entry.get('expiresAt') - minutes * 60_000,
  });
}

const forgetMail = () =>
  Promise.all(
    ['codes', 'mailCounts'].map((name) => admin.db.recursiveDelete(admin.db.collection(name))),
  );

beforeAll(forgetMail);
afterEach(forgetMail);

describe('a mailed code', () => {
  it('signs a member in to their own account, once', async () => {
    const { email, uid } = await newMember();
    const code = await codeFor(email);
    expect(await newPhone().account.redeemCode(email, code)).toMatchObject({
      uid,
      nickname: '阿誠',
    });
    expect(await redeem(email, code)).toBe('codeExpired');
  });

  it('is stored with neither its digits nor the address', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    const entry = await onlyEntry();
    const text = JSON.stringify([entry.id, entry.data()]);
    expect(text).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(text).not.toContain(email.split('@')[0]);
  });

  it('opens no other address, not even an alias', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    expect(await redeem(newAddress(), code)).toBe('codeExpired');
    expect(await redeem(email.replace('@', '+2@'), code)).toBe('wrongCode');
  });

  it('expires after ten minutes', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    await letMinutesPass(10);
    expect(await redeem(email, code)).toBe('codeExpired');
  });

  it('allows five tries, also when they come at once', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    const outcomes = await several(7, () => redeem(email, wrong(code)));
    expect(outcomes.sort()).toEqual([
      ...Array(2).fill('codeExpired'),
      ...Array(5).fill('wrongCode'),
    ]);
    expect(await redeem(email, code)).toBe('codeExpired');
  });

  it.each([
    ['zh-Hant', '驗證碼'],
    ['zh-Hans', '验证码'],
    ['en', 'code'],
  ])('comes as plain text in %s', async (language, word) => {
    const email = newAddress();
    await send(email, language);
    expect(mailsTo(email)).toMatchObject([{ subject: expect.stringContaining(word), html: false }]);
  });
});

describe('the limits on mail', () => {
  it('allows an inbox one a minute and ten a day, each with a new code', async () => {
    const email = newAddress();
    const codes = new Set();
    for (let sent = 0; sent < 10; sent++) {
      codes.add(await codeFor(email));
      if (sent === 0) expect(await send(email.replace('@', '+2@'))).toBe('mailTooSoon');
      await letMinutesPass(1);
    }
    expect(await send(email)).toBe('mailLimit');
    expect(codes.size).toBeGreaterThan(8);

    await letMinutesPass(24 * 60);
    expect(await send(email)).toBe('done');
  });

  it('stops at the hour’s total', async () => {
    const hour = Math.floor(Date.now() / 3_600_000);
    await several(2, (i) => admin.db.doc(`mailCounts/${hour + i}`).set({ count: 200 }));
    const email = newAddress();
    expect(await send(email)).toBe('mailBusy');
    expect(mailsTo(email)).toEqual([]);
  });

  it('gives the minute back when the mail is turned down, and leaves no code to guess', async () => {
    const email = `${randomUUID()}@example.invalid`;
    expect(await send(email)).toBe('mailFailed');
    expect(await send(email)).toBe('mailFailed');
    expect(await redeem(email, '000000')).toBe('codeExpired');
  });
});

describe('verifying an address', () => {
  it('keeps the account, nickname and password of the person who signed up', async () => {
    const form = { email: newAddress(), password: randomUUID(), nickname: '蘭姨' };
    const phone = newPhone();
    const member = await phone.account.signUp(form);
    expect(member).toMatchObject({ isVerified: false, nickname: '蘭姨' });

    const verified = { ...member, isVerified: true };
    expect(await phone.account.redeemCode(form.email, await codeFor(form.email))).toEqual(verified);
    expect(await newPhone().account.signIn(form)).toEqual(verified);
    expect(await outcome(phone.posts.create(newPost()))).toBe('done');
  });

  it('shuts out a stranger who registered the address first', async () => {
    const form = { email: newAddress(), password: randomUUID(), nickname: '冒名' };
    const stranger = newPhone();
    const { uid } = await stranger.account.signUp(form);

    const owner = await newPhone().account.redeemCode(form.email, await codeFor(form.email));
    expect(owner).toMatchObject({ isVerified: true, nickname: null });
    expect(owner.uid).not.toBe(uid);
    expect(await outcome(newPhone().account.signIn(form))).toBe('wrongPassword');
    expect(await outcome(stranger.posts.create(newPost()))).toBe('signedOut');
    expect(await stranger.account.member()).toBeNull();
  });
});
