import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { renderApp } from '../support/renderApp';

let mockPinWidget;
jest.mock('@/widget/pinWidget', () => ({
  get pinWidget() {
    return mockPinWidget;
  },
}));

async function openGuide(platform) {
  await renderApp('/settings', { now: '2024-02-10T10:00:00' });
  const row = await screen.findByText('主畫面小工具');
  jest.replaceProperty(Platform, 'OS', platform);
  fireEvent.press(row);
  await screen.findByText('加入方法');
}

afterEach(() => {
  mockPinWidget = undefined;
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('previews both sizes with today’s content', async () => {
  await openGuide('ios');
  expect(screen.getAllByLabelText(/農曆正月初一，財神在東北方/)).toHaveLength(2);
});

it.each([
  ['ios', /直到圖示開始晃動/],
  ['android', /拖到主畫面上/],
])('shows the steps for %s', async (platform, expected) => {
  await openGuide(platform);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('refers to the steps when the launcher cannot pin a widget', async () => {
  mockPinWidget = jest.fn().mockResolvedValue(false);
  await openGuide('android');
  fireEvent.press(screen.getByText('加入中型小工具'));
  expect(await screen.findByText('這支手機無法從這裡加入')).toBeOnTheScreen();
});

it('opens Today when the widget’s link reaches the running app', async () => {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp('/settings');
  await act(async () => {
    const [, listener] = addEventListener.mock.lastCall;
    await listener({ url: 'sinan://' });
    await jest.advanceTimersByTimeAsync(500);
  });
  expect(screen).toHavePathname('/');
});
