import { expect } from '@playwright/test';
import { codeMailedTo } from '../emulator/support/backend';
import {
  button,
  cards,
  field,
  newAccount,
  open,
  post,
  selectMode,
  signIn,
  tap,
  test,
  text,
} from './boardFixtures';

const fullWidth = (plain) =>
  plain.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

async function enterCode(page, code) {
  await field(page, '驗證碼').fill(code);
  await tap(page, '確認');
}

test('a newcomer signs up, enters the mailed code, posts, and deletes the account', async ({
  page,
}) => {
  const { email, password } = newAccount();
  await open(page, '/board');
  await tap(page, '寫留言');
  await selectMode(page, '已有帳號');
  await field(page, '電子信箱').fill(` ${fullWidth(email.toUpperCase())} `);
  await selectMode(page, '註冊帳號');
  await field(page, '暱稱').fill('蘭');
  await field(page, '密碼').fill('short');
  await tap(page, '註冊');
  await expect(page.getByRole('alert')).toHaveText([/至少要 2 個字/, /至少要 8 個字/]);
  await field(page, '暱稱').fill('蘭姨');
  await field(page, '密碼').fill(password);
  await tap(page, '註冊');

  await expect(text(page, '已寄出')).toBeVisible();
  const code = codeMailedTo(email);
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText(/驗證碼不對/);
  await enterCode(page, fullWidth(code));

  await post(page, '大家好');
  await expect(cards(page)).toHaveText([/大家好.*蘭姨/]);

  await tap(page, '帳號：蘭姨');
  await tap(page, '刪除帳號');
  await tap(page, '永久刪除');
  await expect(text(page, '帳號已刪除')).toBeVisible();
  await page.goto('/board');
  await expect(text(page, '還沒有留言')).toBeVisible();
  await expect(button(page, '登入')).toBeVisible();
});

test('a code alone signs in, and a nickname is asked for and can be changed', async ({ page }) => {
  const { email } = newAccount();
  await open(page, '/account');
  await tap(page, '登入');
  await tap(page, '用驗證碼登入');
  await field(page, '電子信箱').fill(email);
  await tap(page, '寄驗證碼給我');
  await expect(text(page, '已寄出')).toBeVisible();
  await enterCode(page, codeMailedTo(email));
  await field(page, '暱稱').fill('靜心');
  await tap(page, '儲存');

  await tap(page, '更改暱稱');
  await expect(field(page, '暱稱')).toHaveValue('靜心');
  await field(page, '暱稱').fill('靜心居士');
  await tap(page, '儲存');
  await expect(text(page, '靜心居士')).toBeVisible();
});

test('Settings signs in and out, and after a restart names the member without Firebase', async ({
  page,
  admin,
}) => {
  const member = await admin.addMember(newAccount());
  await open(page, '/settings');
  await tap(page, '留言板帳號 未登入');
  await tap(page, '登入');
  await field(page, '電子信箱').fill(member.email);
  await field(page, '密碼').fill('mistaken');
  await tap(page, '登入');
  await expect(page.getByRole('alert')).toHaveText('電子信箱或密碼不對。');
  await tap(page, '忘記密碼？');
  await tap(page, '寄連結給我');
  await expect(page.getByRole('status')).toContainText(member.email);
  await tap(page, '改用密碼登入');
  await signIn(page, member);
  await expect(button(page, '登出')).toBeVisible();

  await page.goto('about:blank');
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.url());
  });
  const withFirebase = async () => {
    const sources = await Promise.all(scripts.map(async (url) => (await fetch(url)).text()));
    return sources.filter((source) => source.includes('FirebaseError')).length;
  };
  await page.goto('/settings');
  await expect(button(page, '留言板帳號 阿誠')).toBeVisible();
  expect(await withFirebase()).toBe(0);

  await tap(page, '留言板帳號 阿誠');
  await tap(page, '登出');
  await tap(page, '返回');
  await expect(button(page, '留言板帳號 未登入')).toBeVisible();
  expect(await withFirebase()).toBe(1);
});

test('a sign-in that has lapsed leads through sign-in again, back to the draft', async ({
  page,
  admin,
}) => {
  const member = await admin.addMember(newAccount());
  await open(page, '/board/compose');
  await signIn(page, member);
  await admin.auth.deleteUser(member.uid);
  await post(page, '寫到一半');

  await signIn(page, await admin.addMember(newAccount()));
  await expect(field(page, '標題')).toHaveValue('寫到一半');
});

test('compose opens on sign-in after a sign-out and a restart', async ({ page, admin }) => {
  await open(page, '/account');
  await tap(page, '登入');
  await signIn(page, await admin.addMember(newAccount()));
  await tap(page, '登出');
  await expect(button(page, '登入')).toBeVisible();
  await page.goto('/board/compose');
  await expect(page.getByRole('radio', { name: '已有帳號' })).toBeChecked();
});
