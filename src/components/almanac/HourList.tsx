import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useCurrentHour } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { hoursOf, type DayRecord } from '@/lib/almanac';
import { BRANCHES, type Branch } from '@/lib/calendar';
import { almanacMessages } from '@/locales/almanac';
import { clashLine, dotted, pathLine, verdictOf } from './phrases';

/** Each double hour with its pillar, spirit and clash. */
export function HourList({
  record,
  only = BRANCHES,
}: {
  record: DayRecord;
  only?: readonly Branch[];
}): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const current = useCurrentHour(record);
  const hours = hoursOf(record.dayGZ).filter(({ branch }) => only.includes(branch));
  return (
    <RowGroup>
      {hours.map((hour) => (
        <View key={hour.branch} accessible className="px-4 py-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="value" tone={hour.good ? 'accent' : 'text'}>
              {w.pillar(hour.pillar, 'hour')}
            </Text>
            <Text variant="secondary" tone="soft" className="grow">
              {w.hourRange(hour.branch)}
            </Text>
            {hour.branch === current && <Tag tone="jade" label={t('now')} />}
            <Tag tone={hour.good ? 'accent' : 'soft'} label={verdictOf(hour, w)} />
          </View>
          <Text variant="secondary" tone="soft">
            {dotted(pathLine(hour, w), clashLine(hour, w))}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}
