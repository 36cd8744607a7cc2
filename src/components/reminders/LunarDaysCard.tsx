import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, SwitchRow, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useObservances } from '@/hooks/useReminders';
import { useWording } from '@/hooks/useWording';
import { MONTHLY_DAYS } from '@/lib/reminders';
import { remindersMessages } from '@/locales/reminders';
import { chooseMonthlyDay, switchLunarReminders } from '@/stores/reminderChanges';

export function LunarDaysCard(): ReactElement {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const { enabled, days, custom } = useObservances().reminders;
  const inPairs = useLayout().narrow || w.language === 'en';
  return (
    <Card>
      <SwitchRow
        variant="heading"
        label={t('lunar.title')}
        on={enabled}
        onChange={switchLunarReminders}
      />
      <View
        role="group"
        aria-label={t('lunar.days')}
        className="flex-row flex-wrap gap-1.5 px-4 pb-4"
      >
        {MONTHLY_DAYS.map((day) => {
          const on = enabled && days.includes(day);
          return (
            <Chip
              key={day}
              role="checkbox"
              label={w.lunarDay(day)}
              on={on}
              onPress={() => chooseMonthlyDay(day, !on)}
              className={inPairs ? 'grow basis-2/5' : 'flex-1 pl-0 pr-0'}
            />
          );
        })}
      </View>
      {enabled && days.length + custom.length === 0 && (
        <Text variant="secondary" tone="caution" className="px-4 pb-4">
          {t('lunar.nothingChosen')}
        </Text>
      )}
    </Card>
  );
}
