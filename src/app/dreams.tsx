import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DreamsScreen } from '@/components/lazyScreens';

export default function DreamsRoute(): ReactElement {
  const { category } = useLocalSearchParams();
  return <DreamsScreen category={category} />;
}
