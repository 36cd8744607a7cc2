import { expect } from '@playwright/test';
import { isForBackend } from '../emulator/support/backend';
import {
  act,
  button,
  cards,
  dropNextResponse,
  field,
  newAccount,
  open,
  post,
  signIn,
  tap,
  test,
  text,
} from './boardFixtures';

test('compose leads through sign-in; the post appears at the top, and goes when deleted', async ({
  page,
  admin,
}) => {
  const member = await admin.addMember(newAccount({ nickname: '<i>{{name}}</i>' }));
  await admin.addPost(member, { title: '舊留言', body: '內文' });
  await open(page, '/board');
  await tap(page, '寫留言');
  await expect(page.getByRole('heading', { name: '登入' })).toBeVisible();
  await signIn(page, member);

  await post(page, '<b>入宅</b>', '<u>辰時</u> & 進門');
  await expect(cards(page)).toHaveText([
    /<b>入宅<\/b><u>辰時<\/u> & 進門.*<i>{{name}}<\/i>/,
    /舊留言/,
  ]);

  await act(page, '<b>入宅</b>', '刪除留言');
  await expect(cards(page)).toHaveText([/舊留言/]);
  await page.reload();
  await expect(cards(page)).toHaveText([/舊留言/]);
});

test('a second post within a minute must wait, and its draft survives a restart', async ({
  page,
  admin,
}) => {
  const member = await admin.addMember(newAccount());
  await open(page, '/board/compose');
  await signIn(page, member);
  await post(page, '第一則');
  await tap(page, '寫留言');
  await expect(field(page, '標題')).toHaveValue('');

  await field(page, '標題').fill('𠮷'.repeat(61));
  await expect(text(page, '61 / 60')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/最多 60 個字/);

  await post(page, '第二則', '還想再說');
  await expect(page.getByRole('alert')).toHaveText(/每分鐘只能發表一則留言/);
  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/還要等 \d+ 秒/);
  await expect(countdown).not.toHaveText(await countdown.innerText());

  await page.reload();
  await expect(field(page, '內容')).toHaveValue('還想再說');
  await admin.db.doc(`rateLimits/${member.uid}`).delete();
  await tap(page, '發表');
  await expect(cards(page)).toHaveText([/第二則/, /第一則/]);
});

test('a post whose response is lost is confirmed without another tap', async ({ page, admin }) => {
  await open(page, '/board/compose');
  await signIn(page, await admin.addMember(newAccount()));
  await dropNextResponse(page, 'createPost');
  await post(page, '只有一則');
  await expect(page.getByRole('status')).toHaveText(/已經發表，不用再送/);
  await expect(cards(page)).toHaveText([/只有一則/]);
});

test('a post whose response is lost is confirmed on reconnecting', async ({
  page,
  context,
  admin,
}) => {
  await open(page, '/board/compose');
  await signIn(page, await admin.addMember(newAccount()));
  await dropNextResponse(page, 'createPost', () => context.setOffline(true));
  await post(page, '只有一則');
  await expect(page.getByRole('alert')).toHaveText(/連不上伺服器/);

  await context.setOffline(false);
  await expect(page.getByRole('status')).toHaveText(/已經發表，不用再送/);
});

test('a comment whose response is lost is listed and leaves no draft', async ({ page, admin }) => {
  const member = await admin.addMember(newAccount());
  const postId = await admin.addPost(member, { title: '入宅', body: '辰時進門。' });
  await open(page, `/board/${postId}`);
  await tap(page, '登入後回應');
  await signIn(page, member);
  await dropNextResponse(page, 'documents:commit');

  await field(page, '寫下您的回應').fill('謝謝分享。 ');
  await tap(page, '送出回應');

  await expect(cards(page).filter({ hasText: '謝謝分享' })).toHaveCount(1);
  await expect(field(page, '寫下您的回應')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a retry after a lost response posts once when the lookup fails', async ({ page, admin }) => {
  const member = await admin.addMember(newAccount());
  await open(page, '/board/compose');
  await signIn(page, member);
  await page.route(/documents:batchGet/, (route) => route.abort());
  await dropNextResponse(page, 'createPost');
  await post(page, '只有一則');
  await expect(page.getByRole('alert')).toHaveText(/連不上伺服器/);

  await page.reload();
  await tap(page, '發表');
  await expect(cards(page)).toHaveText([/只有一則/]);
  expect((await admin.db.collection('posts').where('authorId', '==', member.uid).get()).size).toBe(
    1,
  );
});

test('the list pages, and keeps its last page when a read fails or hangs', async ({
  page,
  admin,
}) => {
  const author = { uid: 'author', nickname: '蘭姨' };
  for (let number = 1; number <= 25; number++) {
    await admin.addPost(author, {
      title: `第${number}則`,
      body: '內文',
      createdAt: new Date(number),
    });
  }
  await admin.addPost(author, { title: ['malformed'] });
  await open(page, '/board');
  await expect(cards(page).first()).toContainText('第25則');
  await expect(async () => {
    await button(page, '社群守則').scrollIntoViewIfNeeded();
    await expect(text(page, '第1則')).toBeVisible({ timeout: 500 });
  }).toPass();

  for (const answer of [(route) => route.abort(), () => {}]) {
    await page.route(isForBackend, answer);
    await page.reload();
    await expect(cards(page).first()).toContainText('第25則');
    await expect(page.getByRole('alert')).toHaveText(/以下是.天 \d\d:\d\d 的內容/);
    await page.unroute(isForBackend, answer);
  }

  await admin.addPost(author, { title: '最新', body: '內文' });
  await page.getByRole('alert').getByRole('button').click();
  await expect(cards(page).first()).toContainText('最新');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a member comments, deletes the comment, and blocks and unblocks an author', async ({
  page,
  admin,
}) => {
  await admin.addPost({ uid: 'author', nickname: '蘭姨' }, { title: '請教', body: '供品' });
  await open(page, '/board');
  await tap(page, '回應');
  await tap(page, '登入後回應');
  const member = await admin.addMember(newAccount());
  await signIn(page, member);

  const comment = field(page, '寫下您的回應');
  await comment.fill('花生糖');
  await tap(page, '送出回應');
  await expect(cards(page)).toHaveText([/請教/, /阿誠.*花生糖/]);
  await expect(comment).toHaveValue('');

  // However slow the machine, the pause is not over.
  await admin.db.doc(`commentLimits/${member.uid}`).update({ at: new Date(Date.now() + 60_000) });
  await comment.fill('還有麻糬');
  await tap(page, '送出回應');
  await expect(page.getByRole('alert')).toHaveText(/回應得有點快/);
  await expect(comment).toHaveValue('還有麻糬');

  await act(page, '阿誠', '刪除回應');
  await expect(text(page, '還沒有人回應')).toBeVisible();

  await act(page, '請教', '封鎖作者');
  await tap(page, '返回');
  await expect(text(page, '還沒有留言')).toBeVisible();
  await page.reload();
  await tap(page, '封鎖名單');
  await tap(page, '解除封鎖 蘭姨');
  await tap(page, '回留言板');
  await expect(cards(page)).toHaveText([/請教/]);
});

test('the fifth report hides a post until a moderator restores it', async ({ page, admin }) => {
  const postId = await admin.addPost(
    { uid: 'author', nickname: '小舖' },
    { title: '特價', body: '內文' },
  );
  const stored = async () => (await admin.db.doc(`posts/${postId}`).get()).data();
  for (let reportCount = 1; reportCount <= 4; reportCount++) {
    await admin.addReport(await admin.addMember(newAccount()), postId);
    await expect.poll(stored).toMatchObject({ reportCount });
  }

  await open(page, '/board');
  await tap(page, '登入');
  await signIn(page, await admin.addMember(newAccount()));
  await act(page, '特價', '檢舉留言');
  await tap(page, '完成');
  await expect.poll(stored).toMatchObject({ status: 'hidden' });
  await page.goto(`/board/${postId}`);
  await expect(text(page, '找不到這則留言')).toBeVisible();

  await page.goto('/account');
  await tap(page, '登出');
  await tap(page, '登入');
  await signIn(page, await admin.addMember(newAccount({ isModerator: true })));
  await tap(page, '審核留言');
  await expect(cards(page)).toHaveText([/已隱藏檢舉 5特價/]);
  await act(page, '特價', '恢復留言');
  await expect(text(page, '沒有待審的留言')).toBeVisible();

  await page.goto('/board');
  await act(page, '特價', '隱藏留言');
  await expect(text(page, '還沒有留言')).toBeVisible();
});
