import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { notificationsStore, syncNotifications } from '@/stores/notifications';
import { remindersStore, type ReminderChoices } from '@/stores/reminders';
import { changeSettings } from '@/stores/settings';
import {
  deliverNotice,
  expoNotifications,
  pendingNotices,
  phone,
  resetPhone,
  tapNotice,
} from '../support/notificationSystem';
import {
  EVERYTHING_ON,
  EVES_OF_2025,
  NOTHING_ON,
  TEN_DAYS_OF_SHORT_MONTH,
} from '../support/reminderSamples';
import { renderApp } from '../support/renderApp';

const mockDevice = { zone: 'UTC' };
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: mockDevice?.zone }],
}));

const NEW_MOONS: Partial<ReminderChoices> = { enabled: true, days: [1] };

async function settle(action: () => unknown = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function open(path: string, choices: Partial<ReminderChoices> = {}) {
  await remindersStore.update(() => ({ ...NOTHING_ON, ...choices }));
  const app = await renderApp(path, { now: '2025-01-01T09:00:00Z' });
  await settle();
  return app;
}

const press = (role: string, name: string | RegExp) =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));
const listed = () => within(screen.getByLabelText('已排定的提醒')).getAllByRole('button');
const comeBack = () =>
  settle(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
  mockDevice.zone = 'UTC';
});

it('schedules and lists the eve of the next twelve new moons, asking permission once', async () => {
  await open('/reminders');
  expect(expoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('checkbox', '初一');
  await press('switch', /提前一天/);

  expect(expoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pendingNotices().map(({ at }) => at)).toEqual(EVES_OF_2025.map((date) => `${date}T07:00`));
  expect(listed()).toHaveLength(12);
  expect(listed()[0]).toHaveTextContent(/1月28日 週二 07:00明天正月初一/);
});

it('schedules the ten vegetarian days, at the time chosen on the wheels', async () => {
  await open('/reminders');
  await press('radio', '十齋');
  await press('button', /提醒時間/);
  await settle(() =>
    fireEvent(
      screen.UNSAFE_getAllByProps({ mode: 'time' })[0],
      'valueChange',
      {},
      new Date('2000-01-01T05:30Z'),
    ),
  );

  const shortMonth = pendingNotices().filter(({ at }) => at > '2025-02-28' && at < '2025-03-29');
  expect(shortMonth.map(({ at }) => at)).toEqual(
    TEN_DAYS_OF_SHORT_MONTH.map((date) => `${date}T05:30`),
  );
});

it('leads to system settings after a refusal, and notices a change of mind', async () => {
  phone.answer = 'denied';
  await open('/reminders');
  await press('switch', '農曆提醒');
  expect(screen.getByText('通知已關閉')).toBeOnTheScreen();
  await press('button', '前往開啟');
  expect(openSettings).toHaveBeenCalledWith('notifications');

  phone.permission = 'granted';
  await comeBack();
  expect(screen.queryByText('通知已關閉')).toBeNull();
});

it('shows in Settings that notifications are off', async () => {
  phone.permission = 'denied';
  await open('/settings', NEW_MOONS);
  expect(screen.getByRole('button', { name: '前往開啟' })).toBeOnTheScreen();
});

it('offers the switch for exact alarms where they are withheld', async () => {
  phone.permission = 'granted';
  await open('/reminders', NEW_MOONS);
  await settle(() => notificationsStore.setState({ exact: false }));
  await press('button', '前往允許');
  expect(openSettings).toHaveBeenCalledWith('alarms');
});

it('lists only what the system took, and can try a rejected notice again', async () => {
  phone.permission = 'granted';
  phone.rejects = (id) => id === 'reminder-2025-02-28';
  await open('/reminders', NEW_MOONS);
  expect(listed()).toHaveLength(11);
  expect(screen.getByText('手機沒有接受：2025年2月28日')).toBeOnTheScreen();

  phone.rejects = () => false;
  await press('button', '再試一次');
  expect(listed()).toHaveLength(12);
});

it('says so when the system does not answer', async () => {
  expoNotifications.getAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('no answer'));
  await open('/reminders', NEW_MOONS);
  expect(screen.getByText('無法確認已排定的提醒')).toBeOnTheScreen();
});

it('sends a test that shows while the app is open', async () => {
  await open('/reminders');
  await press('button', /傳送測試通知/);
  expect(phone.shown).toMatchObject([{ content: { title: '測試通知' } }]);
  expect(await phone.handler?.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
  });
  expect(screen.getByText(/已傳送/)).toBeOnTheScreen();
});

it('plans again when the language or the zone changes', async () => {
  await open('/reminders', NEW_MOONS);
  await settle(() => changeSettings({ language: 'en' }));
  expect(pendingNotices()[0].title).toMatch(/^Today is lunar Month.1, Day.1$/);
  await settle(() => (mockDevice.zone = 'Asia/Taipei'));
  expect(pendingNotices()[0].at).toBe('2025-01-28T23:00');
});

it('draws Today without waiting for the system', async () => {
  let answer = (_: []) => {};
  expoNotifications.getAllScheduledNotificationsAsync.mockReturnValueOnce(
    new Promise((resolve) => (answer = resolve)),
  );
  await open('/', NEW_MOONS);
  expect(screen.getAllByText(/臘月初二/)).not.toHaveLength(0);
  expect(phone.pending.size).toBe(0);
  await settle(() => answer([]));
  expect(phone.pending.size).toBe(12);
});

it('opens the day of a tapped notice, from a cold start and while running', async () => {
  jest.useFakeTimers({ now: new Date('2025-01-01T09:00Z') });
  await remindersStore.update(() => ({ ...NOTHING_ON, ...NEW_MOONS, dayBefore: true }));
  await syncNotifications();
  tapNotice(deliverNotice('reminder-2025-01-29'));

  const app = await open('/', NEW_MOONS);
  expect(app.getPathname()).toBe('/day/2025-01-29');
  expect(phone.lastResponse).toBeNull();
  await settle(() => tapNotice(deliverNotice('reminder-2025-02-28')));
  expect(app.getPathname()).toBe('/day/2025-02-28');
});

describe('a reminder from the converter', () => {
  /** 1958-09-27 was the Mid-Autumn Festival, which falls on 6 October in 2025. */
  async function saveMidAutumnBirthday() {
    await open('/convert');
    await press('radio', '國曆轉農曆');
    fireEvent.changeText(screen.getByLabelText('國曆日期'), '1958-9-27');
    await press('button', '每年農曆這天提醒我');
    fireEvent.changeText(screen.getByLabelText('名稱'), '阿嬤');
    await press('button', '儲存');
  }

  it('is scheduled on the next lunar birthday', async () => {
    await saveMidAutumnBirthday();
    expect(pendingNotices()[0].at).toBe('2025-10-06T07:00');
    expect(screen.getByRole('button', { name: '已加入提醒：阿嬤' })).toBeOnTheScreen();
  });

  it('says when lunar reminders are switched off', async () => {
    // 2025-01-01 is day 2 of the twelfth lunar month.
    await open('/convert', { custom: [{ lunarMonth: 12, lunarDay: 2, label: '阿公' }] });
    expect(screen.getByRole('button', { name: /阿公/ })).toHaveTextContent(/已關閉/);
  });

  it('leads to the list when twenty dates are saved', async () => {
    const app = await open('/convert', { custom: EVERYTHING_ON.custom });
    await press('button', /已有20個日子/);
    expect(app.getPathname()).toBe('/reminders');
  });
});
