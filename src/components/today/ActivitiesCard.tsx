import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivitySummary } from '@/components/almanac/ActivitySummary';
import { Card, Divider, Icon, Separated, Text, type IconName } from '@/components/ui';
import type { Topic } from '@/components/why/topics';
import { Ask } from '@/components/why/WhyHost';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { cautionsOf, festivalsOf, isPardonDay, type DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';

/** 宜 and 忌, then whatever else marks the day: festivals, 天赦 and folk cautions. */
export function ActivitiesCard({ record }: { record: DayRecord }): ReactElement {
  const t = useMessages(almanacMessages);
  const { names } = useWording();

  const mark = (
    topic: Topic,
    label: string,
    icon: IconName,
    tone: 'accent' | 'caution',
  ): ReactElement => (
    <Ask
      key={label}
      topic={topic}
      record={record}
      className="min-h-touch max-w-full flex-row items-center gap-1.5"
    >
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="secondary" tone={tone} bold className="shrink">
        {label}
      </Text>
    </Ask>
  );
  const marks = [
    ...festivalsOf(record).map((festival) =>
      mark({ festival }, names.festival[festival], 'sparkles-outline', 'accent'),
    ),
    ...(isPardonDay(record) ? [mark('pardon', t('pardon'), 'ribbon-outline', 'accent')] : []),
    ...cautionsOf(record).map(({ name }) =>
      mark({ caution: name }, names.caution[name], 'information-circle-outline', 'caution'),
    ),
  ];

  return (
    <Card className="px-4">
      <Separated by={<Divider />}>
        {(['suitable', 'avoid'] as const).map((side) => (
          <Ask key={side} topic={side} record={record} className="min-h-17 justify-center py-2">
            <ActivitySummary record={record} side={side} lines={2} />
          </Ask>
        ))}
        {marks.length > 0 && <View className="flex-row flex-wrap gap-x-4">{marks}</View>}
      </Separated>
    </Card>
  );
}
