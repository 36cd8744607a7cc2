import type { ReactElement } from 'react';
import { TodayScreen } from '@/components/today/TodayScreen';

export default function TodayRoute(): ReactElement {
  return <TodayScreen />;
}
