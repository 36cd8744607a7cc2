import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Icon, Sheet, Tap, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import { indexAtOffset, type Chapter, type ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';

interface Props {
  entry: ShelfEntry;
  chapters: Chapter[];
  onChoose: (offset: number) => void;
  onClose: () => void;
}

export function ContentsSheet({ entry, chapters, onChoose, onClose }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const current = useMark(entry.id, ({ offset }) => indexAtOffset(chapters, offset));
  return (
    <Sheet title={t('contents.title')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          className="grow"
          icon="arrow-up"
          label={t('contents.start')}
          onPress={() => onChoose(0)}
        />
        <Chip
          className="grow"
          icon="arrow-down"
          label={t('contents.end')}
          onPress={() => onChoose(entry.length)}
        />
      </View>
      <View>
        {chapters.map(({ start, title, opening }, index) => (
          <Tap
            key={start}
            aria-current={index === current}
            onPress={() => onChoose(start)}
            className={`min-h-row flex-row items-center gap-3 rounded-cell px-3 py-2 ${index === current ? 'bg-tint' : ''}`}
          >
            <View className="flex-1">
              <Text bold tone={index === current ? 'accent' : 'text'}>
                {title}
              </Text>
              <Text variant="label" tone="soft" numberOfLines={1}>
                {opening}
              </Text>
            </View>
            {index === current && <Icon name="bookmark" tone="accent" size={20} />}
          </Tap>
        ))}
      </View>
    </Sheet>
  );
}
