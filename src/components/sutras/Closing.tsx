import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, COLUMN, Medallion, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useMark } from '@/hooks/useReading';
import type { SutraId } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { countRecitation } from '@/stores/reading';
import { Stepper } from './Stepper';

interface Props {
  id: SutraId;
  /** The height of the controls that lie over the foot of the page. */
  clearance: number;
  onRestart: () => void;
}

/** The page after the last line, where a recitation is counted. */
export function Closing({ id, clearance, onRestart }: Props): ReactElement {
  const t = useMessages(sutrasMessages);
  const { narrow } = useLayout();
  const count = useMark(id, ({ recitations }) => recitations);

  function record(): void {
    countRecitation(id, 1);
    onRestart();
  }

  return (
    <View className={`${COLUMN} grow px-6`} style={{ paddingBottom: clearance }}>
      <View className="h-1 border-y border-accent" />
      <View className="grow justify-center gap-3 py-4">
        <View className="items-center gap-3 pb-2">
          {!narrow && <Medallion glyph={t(`texts.${id}.glyph`)} tone="accent" size={88} />}
          <Text variant="heading" className="text-center">
            {t('closing.title', { name: t(`texts.${id}.name`) })}
          </Text>
        </View>
        <Stepper
          value={count > 0 ? t('recited', { count }) : t('closing.none')}
          down={{
            label: t('closing.fewer'),
            disabled: count === 0,
            onPress: () => countRecitation(id, -1),
          }}
          up={{ label: t('closing.more'), onPress: () => countRecitation(id, 1) }}
        />
        <Button label={t('closing.record')} onPress={record} />
      </View>
    </View>
  );
}
