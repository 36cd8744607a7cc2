import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import type { Needle } from '@/hooks/compass/needle';
import { useRestingDegrees } from '@/hooks/compass/useRestingDegrees';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { compassMessages } from '@/locales/compass';
import { adviceFor, readingValues, type Stance } from './wording';

type Props = Pick<Stance, 'aim' | 'aligned' | 'trigram'> & { needle: Needle };

/** Tells a screen reader the heading and the turn when the phone rests or the target changes. */
export function Announcer({ needle, ...stance }: Props): ReactElement {
  const t = useMessages(compassMessages);
  const w = useWording();
  const degrees = useStore(needle, (reading) => reading.degrees);
  const upright = useStore(needle, ({ condition }) => condition === 'upright');
  const resting = useRestingDegrees(needle, stance.aligned);
  const [said, setSaid] = useState({ occasion: '', words: '' });

  const { kind, direction } = stance.aim;
  const occasion = [resting, upright, kind, direction, stance.trigram].join();
  if (occasion !== said.occasion) {
    const { headline, facing } = adviceFor({ ...stance, degrees, upright }, w);
    const heading = degrees !== null && t('reading.spoken', readingValues(degrees, w));
    const advised = upright || (heading && kind !== 'none');
    setSaid({ occasion, words: [heading, advised && headline, facing].filter(Boolean).join(' ') });
  }

  return (
    <View className="absolute inset-x-0 h-px overflow-hidden">
      <Text role="status" aria-live="polite">
        {said.words}
      </Text>
    </View>
  );
}
