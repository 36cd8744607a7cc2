import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompassScreen } from '@/components/lazyScreens';

/** The screen checks the params itself, since that needs the saved profiles. */
export default function CompassRoute(): ReactElement {
  return <CompassScreen params={useLocalSearchParams()} />;
}
