import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { queries } from '@/hooks/board/queries';
import { draftsStore } from '@/stores/board/drafts';
import { lastPageStore } from '@/stores/board/lastPage';
import { memberStore } from '@/stores/board/member';
import { postRecoveryStore } from '@/stores/board/postRecovery';
import { renderApp } from '../support/renderApp';

const mockClient = {
  account: { member: jest.fn() },
  posts: { list: jest.fn(), create: jest.fn(), get: jest.fn() },
};

jest.mock('@/services/board/firebase', () => ({
  ...jest.requireActual('@/services/board/firebase/explain'),
  connect: () => mockClient,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const { account, posts } = mockClient;
const services = { board: { options: {} } };
const pass = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const pageOf = (title) => ({
  items: [
    {
      id: title,
      title,
      body: '內文',
      authorId: 'lan',
      authorNick: '蘭姨',
      createdAt: 0,
      status: 'visible',
      reportCount: 0,
    },
  ],
});

async function open(path) {
  await renderApp(path, { services });
  await pass();
}

async function pull() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await pass();
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

async function write(title) {
  fireEvent.changeText(screen.getByLabelText('標題'), title);
  fireEvent.changeText(screen.getByLabelText('內容'), '內文');
  await press('發表');
}

beforeEach(async () => {
  for (const store of [draftsStore, lastPageStore]) await store.update(() => store.format.initial);
  queries.clear();
  posts.list.mockReset();
  posts.create.mockReset();
  posts.get.mockReset().mockResolvedValue(null);
  postRecoveryStore.setState({ recovery: undefined });
  account.member.mockResolvedValue({
    uid: 'me',
    email: 'me@example.test',
    nickname: '阿誠',
    isVerified: true,
    isModerator: false,
  });
});

it.each(['/board', '/account'])(
  'says at %s that the board is not set up without a project',
  async (path) => {
    await renderApp(path);
    expect(screen.getByText('留言板尚未設定')).toBeVisible();
    expect(posts.list).not.toHaveBeenCalled();
  },
);

it('refreshes on a pull, and falls back on the last page after eight seconds of silence', async () => {
  posts.list
    .mockResolvedValueOnce(pageOf('舊的'))
    .mockResolvedValueOnce(pageOf('新的'))
    .mockReturnValue(new Promise(() => {}));
  await open('/board');
  expect(screen.getByText('舊的')).toBeVisible();
  await pull();
  expect(screen.queryByText('舊的')).toBeNull();

  await pull();
  await pass(7900);
  expect(screen.queryByText(/以下是/)).toBeNull();
  await pass(200);
  expect(screen.getByText(/以下是.天 \d\d:\d\d 的內容/)).toBeVisible();
  expect(screen.getByText('新的')).toBeVisible();
});

it('counts down the wait that the server names, then offers the button again', async () => {
  posts.create.mockRejectedValue({ details: { reason: 'postTooSoon', waitSeconds: 3 } });
  await open('/board/compose');
  await write('第二則');
  expect(screen.getByText('還要等 3 秒')).toBeVisible();
  expect(screen.getByRole('button', { name: '發表' })).toBeDisabled();

  await pass(3000);
  expect(screen.queryByText(/每分鐘/)).toBeNull();
  expect(screen.getByRole('button', { name: '發表' })).toBeEnabled();
});

it('keeps a text changed after a lost reply, and sends it only when asked again', async () => {
  posts.create
    .mockRejectedValueOnce({ code: 'functions/internal' })
    .mockRejectedValue({ details: { reason: 'alreadySent' } });
  await open('/board/compose');
  await write('原稿');
  await write('改過');
  expect(screen.getByText(/修改前的版本其實已經送出/)).toBeVisible();
  await press('發表');

  const [first, second, third] = posts.create.mock.calls.map(([post]) => post);
  expect(second.id).toBe(first.id);
  expect(third.id).not.toBe(first.id);
  expect(third.title).toBe('改過');
});

describe('a draft whose response was lost', () => {
  const [storedPost] = pageOf('原稿').items;
  const getDraft = () => draftsStore.getState().value.drafts.post;
  const saveDraft = (fields) =>
    draftsStore.update(() => ({ drafts: { post: { id: storedPost.id, fields } } }));

  beforeEach(() => {
    posts.list.mockResolvedValue({ items: [] });
    posts.get.mockResolvedValue(storedPost);
  });

  it('is cleared when it equals the post apart from trimmed whitespace', async () => {
    await saveDraft({ title: ' 原稿 ', body: '內文\n' });
    await open('/board');
    expect(screen.getByText(/已經發表，不用再送/)).toBeVisible();
    expect(getDraft()).toBeUndefined();
  });

  it('is cleared when the post appears on a refresh', async () => {
    posts.get.mockResolvedValue(null);
    await saveDraft({ title: '原稿', body: '內文' });
    await open('/board');
    expect(getDraft()).toBeDefined();

    posts.list.mockResolvedValue({ items: [storedPost] });
    await pull();
    expect(getDraft()).toBeUndefined();
  });

  it('is confirmed only until the board is left', async () => {
    await saveDraft({ title: '原稿', body: '內文' });
    await open('/board');
    await press('寫留言');
    await press('返回');
    expect(screen.getByText('還沒有留言')).toBeVisible();
    expect(screen.queryByText(/已經發表/)).toBeNull();
  });

  it.each([
    { title: '改過', body: '內文' },
    { title: '原稿', body: '內文，再補一句' },
    { title: '', body: '寫到一半' },
  ])('is kept when it differs from the post: %j', async (fields) => {
    await saveDraft(fields);
    await open('/board');
    expect(screen.getByText(/之後修改的內容還在草稿裡/)).toBeVisible();
    expect(getDraft().fields).toEqual(fields);
  });

  it('is kept with its id when the lookup fails', async () => {
    const fields = { title: '原稿', body: '內文' };
    posts.get.mockRejectedValue({ code: 'unavailable' });
    await saveDraft(fields);
    await open('/board');
    expect(getDraft()).toEqual({ id: storedPost.id, fields });
  });

  it('is sent as a new post, after a warning, when it was edited', async () => {
    posts.create.mockResolvedValue(pageOf('改過').items[0]);
    await saveDraft({ title: '改過', body: '內文' });
    await open('/board/compose');
    expect(screen.getByText(/修改前的版本其實已經送出/)).toBeVisible();
    await press('發表');

    const [[sentPost]] = posts.create.mock.calls;
    expect(sentPost.title).toBe('改過');
    expect(sentPost.id).not.toBe(storedPost.id);
  });
});

it.each([
  { path: '/board/compose', hasSignedIn: false, expectedButton: '註冊' },
  { path: '/board/compose', hasSignedIn: true, expectedButton: '登入' },
  { path: '/sign-in', hasSignedIn: false, expectedButton: '登入' },
])(
  'opens $path on $expectedButton when hasSignedIn is $hasSignedIn',
  async ({ path, hasSignedIn, expectedButton }) => {
    account.member.mockResolvedValue(null);
    await memberStore.update(() => ({ member: null, hasSignedIn }));
    await open(path);
    expect(screen.getByRole('button', { name: expectedButton })).toBeVisible();
  },
);
