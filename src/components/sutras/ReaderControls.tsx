import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, COLUMN, Segmented, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useMark, useReadingChoices } from '@/hooks/useReading';
import { TEXT_SIZES, type ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { useLook } from '@/providers/LookProvider';
import { changeReading } from '@/stores/reading';
import { changeSettings } from '@/stores/settings';
import { ReadingProgress } from './ReadingProgress';
import { Stepper } from './Stepper';

const THEMES = ['paper', 'night'] as const;

interface Props {
  entry: ShelfEntry;
  hasPinyin: boolean;
  /** Given while a chapter or a match has led away from the place. */
  onReturn?: () => void;
  onHeight: (height: number) => void;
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

export function ReaderControls({ entry, hasPinyin, onReturn, onHeight }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const { theme } = useLook();
  const { bottom } = useSafeAreaInsets();
  const { size, showPinyin } = useReadingChoices();
  const { min, max, step } = TEXT_SIZES;
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      className={`${COLUMN} absolute bottom-0 rounded-t-sheet border border-b-0 border-line bg-raised px-4`}
      style={{ paddingBottom: bottom }}
    >
      <View className="min-h-touch flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2">
        {onReturn ? (
          <Chip icon="bookmark" label={t('reader.return')} onPress={onReturn} />
        ) : (
          <Standing entry={entry} />
        )}
        <ReadingProgress entry={entry} />
        {hasPinyin && (
          <Chip
            role="checkbox"
            label={t('reader.pinyin')}
            on={showPinyin}
            onPress={() => changeReading({ showPinyin: !showPinyin })}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2 pb-3">
        <View className="grow">
          <Stepper
            value={t('reader.size', { size })}
            down={{
              label: t('reader.smaller'),
              disabled: size <= min,
              onPress: () => changeReading({ size: size - step }),
            }}
            up={{
              label: t('reader.larger'),
              disabled: size >= max,
              onPress: () => changeReading({ size: size + step }),
            }}
          />
        </View>
        <View className="grow">
          <Segmented
            label={t('reader.theme')}
            options={THEMES.map((value) => ({ value, label: t(`reader.${value}`) }))}
            value={theme}
            onChange={(chosen) => changeSettings({ theme: chosen })}
          />
        </View>
      </View>
    </View>
  );
}
