import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import { indexAtOffset, type Chapter, type SutraId } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';

export type ReaderSheet = 'contents' | 'search';

const ROW = 'flex-row items-center self-stretch';

export function ReaderHeader({
  id,
  onOpen,
}: {
  id: SutraId;
  onOpen: (sheet: ReaderSheet) => void;
}): ReactElement {
  const t = useMessages(sutrasMessages);
  const { stacked } = useLayout();
  return (
    <View className={ROW}>
      <Text role="heading" aria-level={1} variant={stacked ? 'value' : 'header'} className="flex-1">
        {t(`texts.${id}.name`)}
      </Text>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => onOpen('search')}
      />
      <IconButton
        icon="list-outline"
        label={t('contents.title')}
        onPress={() => onOpen('contents')}
      />
    </View>
  );
}

interface RunningHeadProps {
  id: SutraId;
  chapters: Chapter[];
  onShowControls: () => void;
}

/** What is left of the header while the controls are put away. */
export function RunningHead({ id, chapters, onShowControls }: RunningHeadProps): ReactElement {
  const t = useMessages(sutrasMessages);
  const chapter = useMark(id, ({ offset }) => chapters.at(indexAtOffset(chapters, offset)));
  return (
    <View className={ROW}>
      <Text role="heading" aria-level={1} variant="label" tone="faint" className="flex-1">
        {chapter?.title ?? t(`texts.${id}.name`)}
      </Text>
      <IconButton
        icon="options-outline"
        tone="faint"
        label={t('reader.showControls')}
        onPress={onShowControls}
      />
    </View>
  );
}
