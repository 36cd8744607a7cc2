import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { MOTION } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { range } from '@/lib/numbers';
import { commonMessages } from '@/locales/common';
import { useLook } from '@/providers/LookProvider';
import { createTiming } from './animation';
import { Card } from './Card';

export function Skeleton({ cards = 1 }: { cards?: number }): ReactElement {
  const t = useMessages(commonMessages);
  const { reducedMotion } = useLook();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducedMotion) return undefined;
    const fades = [0.5, 1].map((toValue) => createTiming(opacity, toValue, MOTION.pulse / 2));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ gap: 8, opacity }}
    >
      {range(0, cards).map((card) => (
        <Card key={card} className="gap-2 p-4">
          <View className="h-5 w-3/5 rounded-tag bg-well" />
          <View className="h-3.5 rounded-tag bg-well" />
          <View className="h-3.5 w-4/5 rounded-tag bg-well" />
        </Card>
      ))}
    </Animated.View>
  );
}
