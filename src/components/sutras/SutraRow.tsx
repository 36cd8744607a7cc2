import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Medallion, Tag, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import type { ShelfEntry } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { ReadingProgress } from './ReadingProgress';

/** At module level, because the first use of Intl takes about 10 ms, which a preload absorbs. */
const COUNT_FORMAT = new Intl.NumberFormat('en');

export const SutraRow = memo(function SutraRow({ entry }: { entry: ShelfEntry }): ReactElement {
  const { id, characters } = entry;
  const t = useMessages(sutrasMessages);
  const { stacked } = useLayout();
  const isStarted = useMark(id, ({ offset }) => offset > 0);
  const count = useMark(id, ({ recitations }) => recitations);
  return (
    <Tap onPress={() => router.navigate(`/sutras/${id}`)}>
      <Card className="flex-row items-center gap-3 py-3 pl-4 pr-3">
        {!stacked && <Medallion glyph={t(`texts.${id}.glyph`)} tone="accent" size={56} />}
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t(`texts.${id}.name`)}</Text>
          <Text variant="secondary" tone="soft">
            {t(`texts.${id}.translator`)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text variant="label" tone="faint">
              {t('list.characters', { length: COUNT_FORMAT.format(characters) })}
            </Text>
            {count > 0 && <Tag tone="accent" label={t('recited', { count })} />}
            {isStarted && <ReadingProgress entry={entry} />}
            {!isStarted && count === 0 && (
              <Text variant="label" tone="faint">
                {t('list.unread')}
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" tone="faint" size={20} />
      </Card>
    </Tap>
  );
});
