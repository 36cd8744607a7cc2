import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BoneTableScreen } from '@/components/fortune/screens';

export default function BoneWeightRoute(): ReactElement {
  return <BoneTableScreen profileId={useLocalSearchParams<{ profile?: string }>().profile} />;
}
