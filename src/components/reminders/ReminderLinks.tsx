import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Banner, GatewayRow, ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useObservances, useReminderHealth } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { LONGEST_YEAR_DAYS, occasionsFrom } from '@/lib/reminders';
import { reminderNoticesMessages } from '@/locales/reminderNotices';
import { reasonName } from '@/locales/reminderWording';
import { allowNotifications } from '@/stores/notifications';

function useNextOccasionLine(): string {
  const t = useMessages(reminderNoticesMessages);
  const w = useWording();
  const today = useToday();
  const observances = useObservances();
  const next = useMemo(
    () => occasionsFrom(observances, today, LONGEST_YEAR_DAYS).at(0),
    [observances, today],
  );
  if (!next) return t('invitation');
  const reason = next.reasons.find(({ type }) => type !== 'monthly');
  const name = reason ? reasonName(reason, w.language) : w.lunarDate(next.lunar);
  if (next.date === today) return t('todayIs', { name });
  return `${name} · ${w.relativeDay(next.date, today)}`;
}

export function RemindersGateway(): ReactElement {
  const t = useMessages(reminderNoticesMessages);
  const health = useReminderHealth();
  const next = useNextOccasionLine();
  return (
    <GatewayRow
      href="/reminders"
      gradient="reminder"
      glyph={t('glyph')}
      title={t('title')}
      line={health === 'on' || health === 'off' ? next : t(`health.${health}`)}
    />
  );
}

export function RemindersRow(): ReactElement {
  const t = useMessages(reminderNoticesMessages);
  return (
    <ListRow
      icon="notifications-outline"
      label={t('title')}
      value={t(`health.${useReminderHealth()}`)}
      onPress={() => router.navigate('/reminders')}
    />
  );
}

/** Shows only while there are reminders that the system will not show. */
export function NotificationsOffBanner(): ReactElement | null {
  const t = useMessages(reminderNoticesMessages);
  if (useReminderHealth() !== 'blocked') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('health.blocked')}
      body={t('blocked.body')}
      action={{ label: t('blocked.action'), onPress: allowNotifications }}
    />
  );
}
