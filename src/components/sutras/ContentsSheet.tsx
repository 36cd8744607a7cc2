import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Chip, Icon, Sheet, Tap, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import { indexAtOffset, type Chapter, type ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';

/** With more chapters than this, the sheet is full height and opens at the current one. */
const FEW_CHAPTERS = 6;

interface Props {
  entry: ShelfEntry;
  chapters: Chapter[];
  onChoose: (offset: number) => void;
  onClose: () => void;
}

export function ContentsSheet({ entry, chapters, onChoose, onClose }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const current = useMark(entry.id, ({ offset }) => indexAtOffset(chapters, offset));
  const list = useRef<ScrollView>(null);
  const isShort = chapters.length <= FEW_CHAPTERS;

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    list.current?.scrollTo({ y: Math.max(0, layout.y - 2 * layout.height), animated: false });
  }

  const rows = chapters.map(({ start, title, opening }, index) => {
    const isCurrent = index === current;
    return (
      <Tap
        key={start}
        aria-current={isCurrent}
        onLayout={isCurrent ? reveal : undefined}
        onPress={() => onChoose(start)}
        className={`min-h-row flex-row items-center gap-3 rounded-cell px-3 py-2 ${isCurrent ? 'bg-tint' : 'bg-transparent'}`}
      >
        <View className="flex-1">
          <Text bold tone={isCurrent ? 'accent' : 'text'}>
            {title}
          </Text>
          <Text variant="label" tone="soft" face="system">
            {opening}
          </Text>
        </View>
        {isCurrent && <Icon name="bookmark" tone="accent" size={20} />}
      </Tap>
    );
  });

  const ends = (
    <View className="flex-row flex-wrap gap-2 pt-1">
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
  );

  return (
    <Sheet title={t('contents.title')} onClose={onClose} scroll={isShort} footer={ends}>
      {isShort ? (
        <View>{rows}</View>
      ) : (
        <ScrollView ref={list} contentContainerClassName="px-4">
          {rows}
        </ScrollView>
      )}
    </Sheet>
  );
}
