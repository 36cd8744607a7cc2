import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/hooks/useMessages';
import { range } from '@/lib/numbers';
import { commonMessages } from '@/locales/common';
import { Card } from './Card';
import { PulsingView } from './motion';

export function Skeleton({ cards = 1 }: { cards?: number }): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <PulsingView accessible role="progressbar" aria-label={t('loading')} style={{ gap: 8 }}>
      {range(0, cards).map((card) => (
        <Card key={card} className="gap-2 p-4">
          <View className="h-5 w-3/5 rounded-tag bg-well" />
          <View className="h-3.5 rounded-tag bg-well" />
          <View className="h-3.5 w-4/5 rounded-tag bg-well" />
        </Card>
      ))}
    </PulsingView>
  );
}
