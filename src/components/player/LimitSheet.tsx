import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Chip, RowGroup, Section, Sheet, SwitchRow, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { LIMIT_CHOICES, type Limit } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { stopAfter } from '@/stores/player/controls';
import { playbackStore } from '@/stores/player/playback';
import { playerStore, remember } from '@/stores/player/preferences';

function Choices(props: { unit: Limit['unit']; onChoose: typeof stopAfter }): ReactElement {
  const { unit, onChoose } = props;
  const t = useMessages(playerMessages);
  const chosen = useStore(playbackStore, ({ limit }) => limit?.unit === unit && limit.amount);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t(`limit.${unit}.title`)}
        className="-m-1 flex-row flex-wrap"
      >
        {LIMIT_CHOICES[unit].map((amount) => (
          <View key={amount} className="min-w-[25%] grow p-1">
            <Chip
              role="radio"
              label={String(amount)}
              spokenAs={t(`limit.${unit}.amount`, { count: amount })}
              on={amount === chosen}
              onPress={() => onChoose({ unit, amount })}
            />
          </View>
        ))}
      </View>
      <Text variant="label" tone="faint" className="px-1">
        {t(`limit.${unit}.hint`)}
      </Text>
    </>
  );
}

export function LimitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useMessages(playerMessages);
  const { repeat } = useSaved(playerStore).value;
  const isSet = useStore(playbackStore, ({ limit }) => limit !== null);
  const choose: typeof stopAfter = (choice) => {
    stopAfter(choice);
    onClose();
  };
  return (
    <Sheet
      title={t('limit.title')}
      onClose={onClose}
      footer={
        isSet && <Button kind="quiet" label={t('limit.clear')} onPress={() => choose(null)} />
      }
    >
      <Section title={t('limit.minutes.title')}>
        <Choices unit="minutes" onChoose={choose} />
      </Section>
      <Section title={t('limit.plays.title')}>
        <RowGroup>
          <SwitchRow
            label={t('limit.sameTrack')}
            on={repeat === 'one'}
            onChange={(on) => remember('repeat', on ? 'one' : 'off')}
          />
        </RowGroup>
        <Choices unit="plays" onChoose={choose} />
      </Section>
    </Sheet>
  );
}
