import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openDay } from '@/components/calendar/dayLink';
import {
  Button,
  EmptyState,
  Footnote,
  RowGroup,
  Section,
  Skeleton,
  Tap,
  Text,
} from '@/components/ui';
import { useComingReminders } from '@/hooks/useComingReminders';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useReminderHealth } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { solarParts } from '@/lib/calendar';
import { reminderNoticesMessages } from '@/locales/reminderNotices';
import { remindersMessages } from '@/locales/reminders';
import type { WordedReminder } from '@/locales/reminderWording';

const SHOWN_AT_FIRST = 12;

const ReminderRow = memo(function ReminderRow({
  date,
  fireAt,
  title,
  body,
}: WordedReminder): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const [fireDate, time] = fireAt.split('T');
  const [reasons] = body.split('\n');
  const isThisYear = solarParts(fireDate).year === solarParts(useToday()).year;
  return (
    <Tap onPress={() => openDay(date)} className="min-h-row justify-center px-4 py-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="shrink">
          {t('list.when', {
            date: isThisYear ? w.monthDay(fireDate) : w.date(fireDate, 'short'),
            weekday: w.weekday(fireDate, 'short'),
          })}
          <Text variant="secondary" tone="soft">{` ${w.time(time)}`}</Text>
        </Text>
        <Text variant="secondary" tone="soft" className="shrink">
          {title}
        </Text>
      </View>
      <Text variant="label" tone="faint" face="system">
        {reasons}
      </Text>
    </Tap>
  );
});

function NoReminders(): ReactElement {
  const t = useMessages(remindersMessages);
  const notices = useMessages(reminderNoticesMessages);
  const body = t(useReminderHealth() === 'off' ? 'list.emptyBody' : 'list.noneHeld');
  return <EmptyState glyph={notices('glyph')} title={t('list.emptyTitle')} body={body} />;
}

export function ComingReminders(): ReactElement {
  const t = useMessages(remindersMessages);
  const [showsAll, setShowsAll] = useState(false);
  // The button answers at once; a year of rows follows.
  const shown = useDeferredValue(showsAll ? Infinity : SHOWN_AT_FIRST);
  const { source, first, total, isSyncing } = useComingReminders(shown);
  const title = t(`list.${source}`);

  if (total === 0) {
    return <Section title={title}>{isSyncing ? <Skeleton /> : <NoReminders />}</Section>;
  }
  const count = (
    <Text variant="label" tone="faint">
      {t('list.count', { count: total })}
    </Text>
  );
  return (
    <Section title={title} aside={count}>
      <RowGroup role="group" aria-label={title}>
        {first.map((reminder) => (
          <ReminderRow key={reminder.id} {...reminder} />
        ))}
        {total > SHOWN_AT_FIRST && (
          <Button
            kind="plain"
            icon={showsAll ? 'chevron-up' : 'chevron-down'}
            label={t(showsAll ? 'list.showFewer' : 'list.showAll')}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </RowGroup>
      {source === 'held' && <Footnote>{t('list.toppedUp')}</Footnote>}
    </Section>
  );
}
