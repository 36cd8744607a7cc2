import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { addMonths, isSupported, type IsoDate } from '@/lib/calendar';
import { calendarMessages } from '@/locales/calendar';

export interface DateChoice {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Arrows to the months before and after, on either side of its children. */
export function MonthStepper({
  date,
  onChange,
  children,
}: PropsWithChildren<DateChoice>): ReactElement {
  const t = useMessages(calendarMessages);
  const [before, after] = [addMonths(date, -1), addMonths(date, 1)];
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        disabled={!isSupported(before)}
        onPress={() => onChange(before)}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-1">
        {children}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={!isSupported(after)}
        onPress={() => onChange(after)}
      />
    </View>
  );
}
