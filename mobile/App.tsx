import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from '@/state/services';
import { routeContext } from './routeContext';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
