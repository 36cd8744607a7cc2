import type { ReactElement } from 'react';
import { BadLink } from '@/components/shell/BadLink';

export default function NotFoundRoute(): ReactElement {
  return <BadLink />;
}
