import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewProfileScreen } from '@/components/fortune/screens';

export default function NewProfileRoute(): ReactElement {
  return <NewProfileScreen thenBack={useLocalSearchParams().then === 'back'} />;
}
