import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { lazyScreen } from '@/components/ui';

const DreamsScreen = lazyScreen(() =>
  import('@/components/dreams/DreamsScreen').then((m) => m.DreamsScreen),
);

export default function DreamsRoute(): ReactElement {
  const { category } = useLocalSearchParams();
  return <DreamsScreen category={category} />;
}
