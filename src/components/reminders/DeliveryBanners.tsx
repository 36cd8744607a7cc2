import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useReminderHealth } from '@/hooks/useReminders';
import { useSaved } from '@/hooks/useSaved';
import { useWording } from '@/hooks/useWording';
import { commonMessages } from '@/locales/common';
import { remindersMessages } from '@/locales/reminders';
import { allowExactAlarms, notificationsStore, syncNotifications } from '@/stores/notifications';
import { changeReminders } from '@/stores/reminderChanges';
import { remindersStore } from '@/stores/reminders';
import { NotificationsOffBanner } from './ReminderLinks';

const MOST_NAMED = 3;

/** Whatever stands between the settings and a reminder that arrives on time. */
export function DeliveryBanners(): ReactElement {
  const t = useMessages(remindersMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const { failed, allowed, exact, refused } = useStore(notificationsStore);
  const isWanted = useReminderHealth() !== 'off';
  const isSalvaged = useSaved(remindersStore).status === 'salvaged';
  const named = w.list(refused.slice(0, MOST_NAMED).map((date) => w.date(date, 'short')));
  const retry = { label: common('retry'), onPress: syncNotifications };
  return (
    <>
      <NotificationsOffBanner />
      {isSalvaged && (
        <Banner
          icon="alert-circle-outline"
          title={t('unread.title')}
          body={t('unread.body')}
          action={{ label: t('unread.action'), onPress: () => changeReminders({}) }}
        />
      )}
      {failed && (
        <Banner
          icon="alert-circle-outline"
          title={t('failed.title')}
          body={t('failed.body')}
          action={retry}
        />
      )}
      {allowed && refused.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          title={t('refused.title', { count: refused.length })}
          body={t('refused.body', { dates: refused.length > MOST_NAMED ? `${named}…` : named })}
          action={retry}
        />
      )}
      {allowed && isWanted && !exact && (
        <Banner
          icon="alarm-outline"
          title={t('inexact.title')}
          body={t('inexact.body')}
          action={{ label: t('inexact.action'), onPress: allowExactAlarms }}
        />
      )}
    </>
  );
}
