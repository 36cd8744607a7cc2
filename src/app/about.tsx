import type { ReactElement } from 'react';
import { AboutScreen } from '@/components/about/AboutScreen';

export default function AboutRoute(): ReactElement {
  return <AboutScreen />;
}
