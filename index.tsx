import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/src/AppRoot';
import { platformServices } from '@/src/platform/platform-services';

function App(): ReactElement {
  return <AppRoot services={platformServices} />;
}

registerRootComponent(App);
