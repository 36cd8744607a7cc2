import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesProvider, type Services } from '@/providers/ServicesProvider';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Partial<Services> }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
