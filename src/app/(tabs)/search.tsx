import type { ReactElement } from 'react';
import { DatesScreen } from '@/components/dates/DatesScreen';

export default function SearchRoute(): ReactElement {
  return <DatesScreen view="search" />;
}
