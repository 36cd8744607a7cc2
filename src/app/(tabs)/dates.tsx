import type { ReactElement } from 'react';
import { DatesScreen } from '@/components/dates/DatesScreen';

export default function DatesRoute(): ReactElement {
  return <DatesScreen view="dates" />;
}
