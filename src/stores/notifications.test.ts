import { EVERYTHING_ON, NOTHING_ON } from '../../test/support/reminderSamples';
import {
  deliverNotice,
  expoNotifications,
  pendingNotices,
  phone,
  resetPhone,
} from '../../test/support/notificationSystem';
import type { ReminderChoices } from './reminders';

const { scheduleNotificationAsync: schedule, cancelScheduledNotificationAsync: cancel } =
  expoNotifications;
const NEW_MOONS: ReminderChoices = { ...NOTHING_ON, enabled: true, days: [1] };
const device = { zone: '', exactAlarms: true };
const readRecord = jest.fn();

/** A new process on the same phone, which finds these reminder settings in its storage. */
async function launch(os: 'ios' | 'android', stored: object | string | Promise<string>) {
  const isValue = typeof stored === 'object' && !(stored instanceof Promise);
  const text = isValue ? JSON.stringify({ version: 1, value: stored }) : stored;
  readRecord.mockImplementation(async (name) => (name === 'reminders' ? text : null));
  jest.resetModules();
  jest.doMock('expo-notifications', () => expoNotifications);
  jest.doMock('react-native-permissions', () => ({
    canScheduleExactAlarms: async () => device.exactAlarms,
  }));
  jest.doMock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: device.zone }],
    getLocales: () => [{ languageTag: 'zh-TW' }],
  }));
  jest.doMock('@/services/storage', () => ({
    readRecord,
    writeRecord: jest.fn(),
    keepAside: jest.fn(),
  }));
  (await import('react-native')).Platform.OS = os;
  schedule.mockClear();
  cancel.mockClear();
  return { ...(await import('./notifications')), ...(await import('./reminderChanges')) };
}

async function open(...start: Parameters<typeof launch>) {
  const app = await launch(...start);
  await app.syncNotifications();
  return app;
}

beforeEach(() => {
  resetPhone();
  phone.permission = 'granted';
  Object.assign(device, { zone: 'Asia/Taipei', exactAlarms: true });
  jest.useFakeTimers({ now: new Date('2025-01-01T09:00+08:00') });
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  it('makes no call to schedule or cancel when nothing changed', async () => {
    await open(os, EVERYTHING_ON);
    expect(schedule).toHaveBeenCalledTimes(phone.pending.size);
    await open(os, EVERYTHING_ON);
    expect([schedule.mock.calls, cancel.mock.calls]).toEqual([[], []]);
  });

  it('sets each notice once when several runs start together', async () => {
    const app = await launch(os, NEW_MOONS);
    const first = app.syncNotifications();
    await Promise.resolve();
    await Promise.all([first, app.syncNotifications(), app.syncNotifications()]);
    expect(schedule).toHaveBeenCalledTimes(12);
  });

  it('ends on the newer settings when they change during a run', async () => {
    const app = await launch(os, NEW_MOONS);
    phone.rejects = () => {
      phone.rejects = () => false;
      app.changeReminders({ days: [15] });
      void app.syncNotifications();
      return false;
    };
    await app.syncNotifications();
    await jest.advanceTimersByTimeAsync(0);
    expect(pendingNotices().map(({ title }) => title?.slice(-2))).toEqual(Array(12).fill('十五'));
  });

  it.each([0, 1, 9, 20, 45])('finishes a run that was cut off after %i calls', async (calls) => {
    await open(os, EVERYTHING_ON);
    const whole = pendingNotices();
    await open(os, { ...NEW_MOONS, days: [1, 15], time: '21:00' });

    let made = 0;
    phone.rejects = () => (made += 1) > calls;
    await open(os, EVERYTHING_ON);
    expect(pendingNotices()).not.toEqual(whole);

    phone.rejects = () => false;
    await open(os, EVERYTHING_ON);
    expect(pendingNotices()).toEqual(whole);
  });

  it('sets the rest when one notice is rejected, and names that one', async () => {
    phone.rejects = (id) => id === 'reminder-2025-02-28';
    const app = await open(os, NEW_MOONS);
    expect(phone.pending.size).toBe(11);
    expect(app.notificationsStore.getState().refused).toEqual(['2025-02-28']);
  });

  it('keeps a 02:30 reminder through the night on which clocks go forward', async () => {
    device.zone = 'America/Los_Angeles';
    jest.setSystemTime(new Date('2024-02-01T12:00Z'));
    await open(os, { ...NEW_MOONS, time: '02:30' });
    expect(
      pendingNotices()
        .slice(0, 3)
        .map(({ at }) => at),
    ).toEqual(['2024-02-10T10:30', '2024-03-10T10:00', '2024-04-09T09:30']);
  });

  it('does not fire again in the hour that is repeated', async () => {
    device.zone = 'America/Los_Angeles';
    const settings = {
      ...NOTHING_ON,
      enabled: true,
      time: '01:30',
      custom: [{ lunarMonth: 10, lunarDay: 3, label: '還願' }],
    };
    jest.setSystemTime(new Date('2024-11-03T01:10-07:00'));
    await open(os, settings);
    deliverNotice('reminder-2024-11-03');
    jest.setSystemTime(new Date('2024-11-03T01:10-08:00'));
    await open(os, settings);
    expect(pendingNotices().map(({ id }) => id)).toEqual(['reminder-2025-11-22']);
  });
});

describe('settings that cannot be trusted', () => {
  it.each([
    ['have not loaded', () => new Promise<string>(() => {})],
    ['are not JSON', () => '{"version":1,"val'],
    ['come from a later release', () => '{"version":2,"value":{}}'],
    ['lost their time', () => ({ ...EVERYTHING_ON, time: '25:61' })],
    ['lost their custom dates', () => ({ ...EVERYTHING_ON, custom: [{ lunarMonth: 13 }] })],
  ])('change nothing when they %s', async (_, stored) => {
    await open('ios', { ...EVERYTHING_ON, time: '05:00' });
    const before = pendingNotices();
    void (await launch('ios', stored())).syncNotifications();
    await jest.advanceTimersByTimeAsync(1000);
    expect(pendingNotices()).toEqual(before);
  });

  it('change nothing when storage fails', async () => {
    await open('ios', NEW_MOONS);
    const app = await launch('ios', NEW_MOONS);
    readRecord.mockRejectedValue(new Error('disk I/O error'));
    await app.syncNotifications();
    expect(app.notificationsStore.getState().held).toHaveLength(12);
  });

  it('still top up what could be read', async () => {
    await open('ios', { ...NEW_MOONS, custom: [{ lunarMonth: 13 }] });
    expect(phone.pending.size).toBe(12);
  });
});

it('never gives iOS more than 62, even between two full plans', async () => {
  await open('ios', EVERYTHING_ON);
  await open('ios', { ...EVERYTHING_ON, enabled: false });
  const [stuck] = pendingNotices().slice(-1);
  phone.rejects = (id) => id === stuck.id;
  await open('ios', EVERYTHING_ON);
  expect([phone.pending.size, phone.mostPending]).toEqual([62, 62]);
});

describe('Android alarms', () => {
  it('go to the reminders channel, and cover a year of everything', async () => {
    await open('android', EVERYTHING_ON);
    expect(phone.pending.size).toBeGreaterThan(150);
    expect(schedule.mock.calls[0][0].trigger).toMatchObject({
      type: 'date',
      channelId: 'reminders',
    });
  });

  it('count as blocked when their channel is switched off', async () => {
    phone.channelBlocked = true;
    expect((await open('android', NEW_MOONS)).notificationsStore.getState().allowed).toBe(false);
  });

  it('are all set again once they may be exact', async () => {
    device.exactAlarms = false;
    expect((await open('android', NEW_MOONS)).notificationsStore.getState().exact).toBe(false);
    device.exactAlarms = true;
    await open('android', NEW_MOONS);
    expect([schedule.mock.calls.length, phone.pending.size]).toEqual([12, 12]);
  });

  it('are left to arrive when a little late, unless they are no longer wanted', async () => {
    await open('android', NEW_MOONS);
    jest.setSystemTime(new Date('2025-01-29T07:10+08:00'));
    await open('android', NEW_MOONS);
    expect(cancel).not.toHaveBeenCalled();
    await open('android', NOTHING_ON);
    expect(phone.pending.size).toBe(0);
  });

  it('are all set again when one never fired', async () => {
    await open('android', NEW_MOONS);
    jest.setSystemTime(new Date('2025-01-30T09:00+08:00'));
    await open('android', NEW_MOONS);
    expect(schedule).toHaveBeenCalledTimes(12);
    expect(cancel.mock.calls).toEqual([['reminder-2025-01-29']]);
  });
});
