import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { lazyScreen } from '@/components/ui';

const ReaderScreen = lazyScreen(() =>
  import('@/components/sutras/screens').then((m) => m.ReaderScreen),
);

export default function SutraRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderScreen id={id} />;
}
