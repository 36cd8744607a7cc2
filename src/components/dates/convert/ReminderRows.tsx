import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { useObservances, useReminderHealth } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { MOST_CUSTOM_DATES, type YearlyDate } from '@/lib/reminders';
import { convertMessages } from '@/locales/convert';
import { notificationsStore } from '@/stores/notifications';
import { NewReminderSheet, preloadReminderSheet } from './NewReminderSheet';

const PRELOADERS = [preloadReminderSheet];

const openReminders = (): void => router.navigate('/reminders');

/** Returns why a saved reminder will not be delivered, if anything prevents it. */
function useDeliveryWarning(): string | undefined {
  const t = useMessages(convertMessages);
  const { enabled } = useObservances().reminders;
  const health = useReminderHealth();
  const canNotify = useStore(notificationsStore, ({ status }) => status !== 'unavailable');
  if (!canNotify) return t('reminder.browser');
  if (!enabled || health === 'blocked') return t('reminder.off');
  return health === 'needsAttention' ? t('reminder.failed') : undefined;
}

/** Offers a yearly reminder for `date`, and lists those that are already saved for it. */
export function ReminderRows({
  date,
  savedLabels,
}: {
  date: YearlyDate;
  savedLabels: string[];
}): ReactElement {
  const t = useMessages(convertMessages);
  const w = useWording();
  const { custom } = useObservances().reminders;
  const deliveryWarning = useDeliveryWarning();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = custom.length >= MOST_CUSTOM_DATES;
  usePreload(PRELOADERS);

  return (
    <>
      <View aria-live="polite">
        {savedLabels.length > 0 && (
          <ListRow
            icon="checkmark-circle"
            tone="jade"
            face="system"
            label={t('reminder.saved', { labels: w.list(savedLabels) })}
            detail={deliveryWarning}
            onPress={openReminders}
          />
        )}
      </View>
      <ListRow
        icon="notifications-outline"
        label={t(savedLabels.length > 0 ? 'reminder.addAnother' : 'reminder.add')}
        detail={isFull ? t('reminder.full', { limit: MOST_CUSTOM_DATES }) : undefined}
        onPress={isFull ? openReminders : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewReminderSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
