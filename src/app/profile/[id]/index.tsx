import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadingScreen } from '@/components/fortune/screens';

export default function ReadingRoute(): ReactElement {
  return <ReadingScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
