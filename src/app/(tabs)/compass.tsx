import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { lazyScreen } from '@/components/ui';

const CompassScreen = lazyScreen(
  () => import('@/components/compass/CompassScreen').then((module) => module.CompassScreen),
  { tab: true },
);

/** The screen checks the params itself, since that needs the saved profiles. */
export default function CompassRoute(): ReactElement {
  return <CompassScreen params={useLocalSearchParams()} />;
}
