import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { draftsStore } from '@/stores/board/drafts';
import { lastPageStore } from '@/stores/board/lastPage';
import { renderApp } from '../support/renderApp';

const mockClient = {
  account: { member: jest.fn() },
  posts: { list: jest.fn(), create: jest.fn() },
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
  posts.list.mockReset();
  posts.create.mockReset();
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
