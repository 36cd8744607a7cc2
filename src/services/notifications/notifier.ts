import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import * as z from 'zod/mini';
import { PENDING_LIMITS } from '@/lib/reminders';
import type { Notifier, PendingQueue } from './types';

const channelId = 'reminders';
const isAndroid = Platform.OS === 'android';

// iOS gives a date trigger back as a bare interval, so each notice carries its own times.
const dataSchema = z.object({
  date: z.iso.date(),
  fireAt: z.string(),
  instant: z.number(),
  timing: z.enum(['exact', 'inexact']),
});

const queue: PendingQueue = {
  limit: PENDING_LIMITS[isAndroid ? 'android' : 'ios'],

  async read() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests
      .flatMap(({ identifier: id, content }) => {
        const { data } = dataSchema.safeParse(content.data);
        if (!data) return [];
        const { timing, ...times } = data;
        const text = { title: content.title ?? '', body: content.body ?? '' };
        return { id, ...times, ...text, exact: timing === 'exact' };
      })
      .sort((a, b) => a.instant - b.instant);
  },

  async schedule({ id, title, body, exact, ...times }) {
    const data: z.infer<typeof dataSchema> = { ...times, timing: exact ? 'exact' : 'inexact' };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: times.instant,
        channelId,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};

export const notifier: Notifier | null = {
  queue,
  openSettings,

  async checkAccess(name) {
    const { HIGH, NONE } = Notifications.AndroidImportance;
    const channel = isAndroid
      ? await Notifications.setNotificationChannelAsync(channelId, { name, importance: HIGH })
      : null;
    // Android's `granted` stays true when the app's notifications are switched off; `status` does not.
    const { status } = await Notifications.getPermissionsAsync();
    return {
      allowed: status === 'granted' && channel?.importance !== NONE,
      exact: !isAndroid || (await canScheduleExactAlarms()),
    };
  },

  async askPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async showNow(text) {
    await Notifications.scheduleNotificationAsync({
      content: { ...text, sound: true },
      trigger: { channelId },
    });
  },

  listen({ arrival, tap }) {
    function respond(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { data } = dataSchema.safeParse(response.notification.request.content.data);
      if (data) tap(data.date);
    }

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(arrival),
      Notifications.addNotificationResponseReceivedListener(respond),
    ];
    respond(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
