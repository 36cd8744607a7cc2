import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import { percentRead, type ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';

export function ReadingProgress({ entry }: { entry: ShelfEntry }): ReactElement {
  const t = useMessages(sutrasMessages);
  const percent = useMark(entry.id, ({ offset }) => percentRead(offset, entry.length));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-w-20 grow flex-row items-center gap-3"
    >
      <View className="h-1 flex-1 overflow-hidden rounded-full bg-line">
        <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="label" tone="soft">{`${percent}%`}</Text>
    </View>
  );
}
