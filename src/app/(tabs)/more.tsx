import type { ReactElement } from 'react';
import { MoreScreen } from '@/components/more/MoreScreen';

export default function MoreRoute(): ReactElement {
  return <MoreScreen />;
}
