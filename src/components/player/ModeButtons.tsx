import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Tap, Text, type Action, type IconName } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { remaining } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { playbackStore } from '@/stores/player/playback';
import { playerStore, remember } from '@/stores/player/preferences';
import { LimitSheet } from './LimitSheet';

const REPEATS = {
  off: { icon: 'arrow-forward', following: 'all' },
  all: { icon: 'repeat', following: 'one' },
  one: { icon: 'reload', following: 'off' },
} as const;

interface Props extends Action {
  icon: IconName;
  spokenAs: string;
  on: boolean;
}

function ModeButton({ icon, label, spokenAs, on, onPress }: Props): ReactElement {
  const tone = on ? 'accent' : 'soft';
  return (
    <Tap
      aria-label={spokenAs}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-0.5"
    >
      <View className={`rounded-full px-3 py-1 ${on ? 'bg-tint' : 'bg-well'}`}>
        <Icon name={icon} tone={tone} size={20} />
      </View>
      <Text variant="caption" tone={tone} bold={on} className="max-w-full text-center">
        {label}
      </Text>
    </Tap>
  );
}

export function RepeatButton(): ReactElement {
  const t = useMessages(playerMessages);
  const { repeat } = useSaved(playerStore).value;
  const mode = t(`repeat.${repeat}`);
  return (
    <ModeButton
      icon={REPEATS[repeat].icon}
      label={mode}
      spokenAs={t('repeat.spoken', { mode })}
      on={repeat !== 'off'}
      onPress={() => remember('repeat', REPEATS[repeat].following)}
    />
  );
}

export function LimitButton(): ReactElement {
  const t = useMessages(playerMessages);
  const [choosing, setChoosing] = useState(false);
  const left = useStore(
    playbackStore,
    ({ limit }) => limit && t(`limit.${limit.unit}.amount`, { count: remaining(limit) }),
  );
  return (
    <>
      <ModeButton
        icon="timer-outline"
        label={left ?? t('limit.title')}
        spokenAs={left ? t('limit.spoken', { left }) : t('limit.title')}
        on={left !== null}
        onPress={() => setChoosing(true)}
      />
      {choosing && <LimitSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
