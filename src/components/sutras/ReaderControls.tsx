import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, COLUMN, Icon, Tag, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useMark, useReadingChoices } from '@/hooks/useReading';
import type { ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { changeReading } from '@/stores/reading';
import { DisplayControls } from './DisplayControls';
import { ReadingProgress } from './ReadingProgress';

interface Props {
  entry: ShelfEntry;
  hasPinyin: boolean;
  /** Given while a chapter or a match has led away from the place. */
  onReturn?: () => void;
}

/** At the start there is no place to speak of, and a recitation may just have been counted. */
function Standing({ entry }: Pick<Props, 'entry'>): ReactElement {
  const t = useMessages(sutrasMessages);
  const count = useMark(entry.id, ({ offset, recitations }) => (offset === 0 ? recitations : 0));
  if (count > 0) return <Tag tone="accent" label={t('recited', { count })} />;
  return (
    <Text variant="label" tone="soft">
      {t('reader.saved')}
    </Text>
  );
}

function PinyinChip(): ReactElement {
  const t = useMessages(sutrasMessages);
  const { showPinyin } = useReadingChoices();
  return (
    <Chip
      role="checkbox"
      label={t('reader.pinyin')}
      on={showPinyin}
      onPress={() => changeReading({ showPinyin: !showPinyin })}
    />
  );
}

function FullControls({ entry, hasPinyin, onReturn }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  return (
    <>
      <View className="min-h-touch flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2">
        {onReturn ? (
          <Chip icon="bookmark" label={t('reader.return')} onPress={onReturn} />
        ) : (
          <Standing entry={entry} />
        )}
        <ReadingProgress entry={entry} />
        {hasPinyin && <PinyinChip />}
      </View>
      <DisplayControls />
    </>
  );
}

/** One row, for screens on which the full controls would wrap. A button expands the rest. */
function CompactControls({ entry, hasPinyin, onReturn }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View className="flex-row items-center gap-2 py-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          {onReturn ? (
            <Chip icon="bookmark" label={t('reader.return')} onPress={onReturn} />
          ) : (
            <>
              <Standing entry={entry} />
              <ReadingProgress entry={entry} />
            </>
          )}
        </View>
        <Tap
          aria-label={t('reader.display')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="h-touch w-touch items-center justify-center rounded-full bg-well"
        >
          <Icon name={isExpanded ? 'chevron-down' : 'text-outline'} tone="accent" />
        </Tap>
      </View>
      {isExpanded && <DisplayControls>{hasPinyin && <PinyinChip />}</DisplayControls>}
    </>
  );
}

export function ReaderControls({
  onHeight,
  ...props
}: Props & { onHeight: (height: number) => void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { narrow } = useLayout();
  return (
    <View
      role="toolbar"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      className={`${COLUMN} absolute bottom-0 rounded-t-sheet border border-b-0 border-line bg-raised px-4`}
      style={{ paddingBottom: bottom }}
    >
      {narrow ? <CompactControls {...props} /> : <FullControls {...props} />}
    </View>
  );
}
