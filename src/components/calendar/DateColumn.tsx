import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import { solarParts, type IsoDate } from '@/lib/calendar';

/** Month, day and weekday down the side of a card, up to a hairline. */
export function DateColumn({ date }: { date: IsoDate }): ReactElement {
  const w = useWording();
  const { month, day } = solarParts(date);
  return (
    <View
      className="items-center justify-center border-r border-line"
      style={{ width: 16 + 48 * useLayout().scale }}
    >
      <Text variant="label" tone="soft">
        {w.month(month, 'short')}
      </Text>
      <Text variant="display" face="numeral" tone="accent">
        {day}
      </Text>
      <Text variant="label" tone="soft">
        {w.weekday(date, 'short')}
      </Text>
    </View>
  );
}
