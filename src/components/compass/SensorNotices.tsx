import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Icon, Text } from '@/components/ui';
import type { Needle } from '@/hooks/compass/needle';
import type { Compass, Trouble } from '@/hooks/compass/useCompass';
import { useMessages } from '@/hooks/useMessages';
import type { Aim } from '@/lib/compass';
import { compassMessages } from '@/locales/compass';
import { chooseCompassSource } from '@/stores/compass';

const ACTIONS: Partial<Record<Trouble, 'continue' | 'turnOn'>> = {
  askMotion: 'continue',
  askLocation: 'continue',
  locationRefused: 'turnOn',
};

/** Where the other source has taken over, closing the banner keeps that source. */
export function TroubleBanner({ trouble, byHand, ask }: Compass): ReactElement | null {
  const t = useMessages(compassMessages);
  if (!trouble) return null;
  const action = ACTIONS[trouble];
  return (
    <Banner
      icon={byHand ? 'compass-outline' : 'location-outline'}
      title={t(`trouble.${trouble}.title`)}
      body={t(`trouble.${trouble}.body`)}
      action={action && { label: t(action), onPress: ask }}
      onDismiss={byHand ? undefined : () => chooseCompassSource('accelMag')}
    />
  );
}

/** On the foot of the plate, where it is seen on the smallest screen and moves nothing. */
export function DialBadge({ needle }: { needle: Needle }): ReactElement | null {
  const t = useMessages(compassMessages);
  const held = useStore(needle, (reading) => reading.held);
  const low = useStore(needle, ({ condition }) => condition === 'low');
  if (!held && !low) return null;
  const tone = held ? 'accent' : 'caution';
  return (
    <View
      className={`absolute -bottom-1 flex-row items-center gap-1.5 self-center rounded-full border bg-raised px-3 py-0.5 ${held ? 'border-accent' : 'border-caution'}`}
    >
      <Icon name={held ? 'lock-closed' : 'infinite'} tone={tone} size={16} />
      <Text variant="label" bold tone={tone}>
        {t(held ? 'hold.held' : 'status.low')}
      </Text>
    </View>
  );
}

export function AccuracyNote({ needle, aim }: { needle: Needle; aim: Aim }): ReactElement {
  const t = useMessages(compassMessages);
  const condition = useStore(needle, (reading) => reading.condition);
  if (condition === 'low') {
    return <Banner icon="infinite" title={t('calibrate.title')} body={t('calibrate.body')} />;
  }
  const good = condition === 'good';
  const hint = t(`status.${aim.kind}`);
  return (
    <View className="flex-row items-center justify-center gap-1.5 py-1">
      {good && <Icon name="checkmark-circle" tone="jade" size={16} />}
      <Text variant="label" tone="faint" className="shrink text-center">
        {good ? `${t('status.good')} · ${hint}` : hint}
      </Text>
    </View>
  );
}
