import type { ReactElement } from 'react';
import { View } from 'react-native';
import { markerOf } from '@/components/almanac/activityWords';
import { Seal, Text, type SealKind } from '@/components/ui';
import type { Topic } from '@/components/why/topics';
import { Ask } from '@/components/why/WhyHost';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { commonFirst, type DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';

/** Every word of 宜 or 忌, each with its own explanation. */
export function ActivityRow({ record, side }: { record: DayRecord; side: SealKind }): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const english = w.language === 'en';
  const marker = markerOf(record, side);
  const words = commonFirst(record[side]).map((activity): [Topic, string] => [
    { activity },
    w.names.activity[activity],
  ]);
  if (marker) words.push([side, w.names.marker[marker]]);
  if (words.length === 0) words.push([side, w.list([])]);

  return (
    <View className={`px-3 py-2 ${english ? '' : 'flex-row items-start gap-1'}`}>
      <Ask topic={side} record={record} className="flex-row items-center gap-3 p-0.5">
        <Seal kind={side} label={english ? undefined : t(side)} />
        {english && (
          <Text variant="heading" tone={side === 'suitable' ? 'accent' : 'text'}>
            {t(side)}
          </Text>
        )}
      </Ask>
      <View className={`flex-row flex-wrap ${english ? 'gap-x-1.5' : '-mr-2 flex-1'}`}>
        {words.map(([topic, word]) => (
          <Ask
            key={word}
            topic={topic}
            record={record}
            className="min-h-touch min-w-touch max-w-full justify-center py-0.5"
          >
            <View
              className={english ? 'rounded-cell bg-well px-2.5 py-1.5' : 'bg-transparent px-1.5'}
            >
              <Text
                variant={english ? 'secondary' : 'body'}
                tone={topic === side ? 'soft' : 'text'}
              >
                {word}
              </Text>
            </View>
          </Ask>
        ))}
      </View>
    </View>
  );
}
