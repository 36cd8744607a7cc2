import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditProfileScreen } from '@/components/fortune/screens';

export default function EditProfileRoute(): ReactElement {
  return <EditProfileScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
