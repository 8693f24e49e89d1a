import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/src/services/services';
import { ServicesContext } from '@/src/services/services-context';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
