import type { ReactElement } from 'react';
import { DeitiesScreen } from '@/components/deities/DeitiesScreen';

export default function DeitiesRoute(): ReactElement {
  return <DeitiesScreen />;
}
