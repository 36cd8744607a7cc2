import type { ReactElement } from 'react';
import { View } from 'react-native';
import { verdictOf } from '@/components/almanac/phrases';
import { Text } from '@/components/ui';
import { Ask } from '@/components/why/WhyHost';
import { useLayout } from '@/hooks/useLayout';
import { useCurrentHour } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { hoursOf, type DayRecord } from '@/lib/almanac';

export function HourGrid({ record }: { record: DayRecord }): ReactElement {
  const w = useWording();
  const { contentWidth, scale } = useLayout();
  const current = useCurrentHour(record);
  const cellWidth = (w.language === 'en' ? 92 : 58) * scale;
  const columns = [6, 4, 3].find((count) => count * cellWidth <= contentWidth) ?? 2;

  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {hoursOf(record.dayGZ).map((hour) => {
        const isNow = hour.branch === current;
        const goodFill = isNow ? 'border-accent bg-accent' : 'border-transparent bg-tint';
        const poorFill = isNow ? 'border-text bg-well' : 'border-line bg-transparent';
        const goodTone = isNow ? 'onAccent' : 'accent';
        const tone = hour.good ? goodTone : 'soft';
        return (
          <View key={hour.branch} className="p-0.5" style={{ width: `${100 / columns - 0.01}%` }}>
            <Ask
              topic={{ hour: hour.branch }}
              record={record}
              className={`min-h-touch items-center rounded-cell border py-0.5 ${hour.good ? goodFill : poorFill}`}
            >
              <View className="flex-row items-center gap-1">
                <Text variant="value" face="han" tone={tone}>
                  {hour.branch}
                </Text>
                <Text variant="label" tone={tone} bold={hour.good}>
                  {verdictOf(hour, w)}
                </Text>
              </View>
              <Text variant="caption" tone={tone}>
                {w.hourRange(hour.branch)}
              </Text>
            </Ask>
          </View>
        );
      })}
    </View>
  );
}
