import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReaderScreen } from '@/components/lazyScreens';

export default function SutraRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderScreen id={id} />;
}
