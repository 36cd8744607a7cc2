import type { ReactElement } from 'react';
import { DatesScreen } from '@/components/dates/DatesScreen';

export default function ConvertRoute(): ReactElement {
  return <DatesScreen view="convert" />;
}
