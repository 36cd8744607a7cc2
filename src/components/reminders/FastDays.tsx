import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openDay } from '@/components/calendar/dayLink';
import { RowGroup, Section, Segmented, SwitchRow, Tap, Text } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useObservances } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { solarParts } from '@/lib/calendar';
import { canStartEarly, FAST_SCHEDULES, fastMonths, type FastMonth } from '@/lib/reminders';
import { remindersMessages } from '@/locales/reminders';
import { changeReminders } from '@/stores/reminderChanges';

const NARROWEST_CELL = 66;

function FastDay({ day, date }: FastMonth['days'][number]): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const today = useToday();
  const solar = solarParts(date);
  const isPast = date < today;
  const shortDate =
    date === today
      ? w.relativeDay(date, today)
      : t('fast.shortDate', { ...solar, monthName: w.month(solar.month, 'short') });
  return (
    <Tap
      aria-label={`${w.lunarDay(day)} ${shortDate}, ${w.date(date)}`}
      onPress={() => openDay(date)}
      className={`min-h-touch items-center rounded-cell border py-1 ${isPast ? 'bg-transparent' : 'bg-well'} ${date === today ? 'border-jade' : 'border-transparent'}`}
    >
      <Text variant="secondary" bold={!isPast} tone={isPast ? 'faint' : 'jade'}>
        {w.lunarDay(day)}
      </Text>
      <Text variant="label" tone={isPast ? 'faint' : 'soft'}>
        {shortDate}
      </Text>
    </Tap>
  );
}

const MonthOfFasts = memo(function MonthOfFasts({
  month,
  days,
  which,
}: FastMonth & { which: 'thisMonth' | 'nextMonth' }): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const { contentWidth, scale } = useLayout();
  const title = t(`fast.${which}`, { month: w.lunarMonth(month.month, month.isLeap) });
  // Rows come out even: six days make two rows of three, not five and one.
  const fitting = Math.max(1, Math.floor(contentWidth / (NARROWEST_CELL * scale)));
  const columns = Math.ceil(days.length / Math.ceil(days.length / fitting));
  return (
    <View role="group" aria-label={title} className="gap-1 p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <Text variant="secondary" bold className="shrink">
          {title}
        </Text>
        <Text variant="label" tone="faint">
          {t(month.length === 30 ? 'fast.long' : 'fast.short')}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {days.map((day) => (
          <View key={day.date} className="p-0.5" style={{ width: `${100 / columns - 0.01}%` }}>
            <FastDay {...day} />
          </View>
        ))}
      </View>
    </View>
  );
});

export function FastDays(): ReactElement {
  const t = useMessages(remindersMessages);
  const today = useToday();
  const { schedule, shortMonthEarly = false } = useObservances().fast;
  const months = useMemo(
    () => fastMonths({ schedule, shortMonthEarly }, today).filter(({ days }) => days.length > 0),
    [schedule, shortMonthEarly, today],
  );
  // Up to 20 cells, which would delay the screen's first paint.
  const isPainted = useAfterFirstPaint();
  return (
    <Section title={t('fast.title')}>
      <RowGroup>
        <View className="gap-2 px-2 py-3">
          <Segmented
            label={t('fast.title')}
            options={FAST_SCHEDULES.map((value) => ({ value, label: t(`fast.schedule.${value}`) }))}
            value={schedule}
            onChange={(chosen) => changeReminders({ schedule: chosen })}
          />
          {schedule === 'none' && (
            <Text variant="label" tone="soft" className="px-2">
              {t('fast.about')}
            </Text>
          )}
        </View>
        {isPainted &&
          months.map((month, index) => (
            <MonthOfFasts
              key={month.month.firstDay}
              which={index ? 'nextMonth' : 'thisMonth'}
              {...month}
            />
          ))}
        {isPainted && canStartEarly(schedule) && (
          <SwitchRow
            label={t('fast.early')}
            detail={t('fast.earlyDetail')}
            on={shortMonthEarly}
            onChange={(on) => changeReminders({ shortMonthEarly: on })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
