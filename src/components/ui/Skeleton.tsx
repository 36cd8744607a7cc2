import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { range } from '@/lib/numbers';
import { commonMessages } from '@/locales/common';
import { Card } from './Card';

export function Skeleton({ cards = 1 }: { cards?: number }): ReactElement {
  const t = useMessages(commonMessages);
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: MOTION.pulse / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: 8 }, pulse]}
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
