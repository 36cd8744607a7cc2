import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { calendarMessages } from '@/locales/calendar';
import { DatePickerSheet } from './DatePickerSheet';
import type { DateChoice } from './MonthStepper';

/** A page's date, which opens the picker. */
export function DateTitle({
  title,
  detail,
  ...choice
}: DateChoice & { title: string; detail?: string }): ReactElement {
  const t = useMessages(calendarMessages);
  const { narrow } = useLayout();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Tap
        aria-label={t('changeDate', { date: detail ? `${title} ${detail}` : title })}
        onPress={() => setPicking(true)}
        className="min-h-touch max-w-full items-center justify-center"
      >
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant={narrow ? 'value' : 'header'} className="shrink">
            {title}
          </Text>
          <Icon name="chevron-down" tone="accent" size={16} />
        </View>
        {detail ? (
          <Text variant="label" tone="soft" className="text-center">
            {detail}
          </Text>
        ) : null}
      </Tap>
      {picking && <DatePickerSheet {...choice} onClose={() => setPicking(false)} />}
    </>
  );
}
