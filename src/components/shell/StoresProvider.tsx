import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { StoresContext } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import { createAppStores } from '@/src/stores/app-stores';

interface StoresProviderProps {
  children: ReactNode;
}

/** Creates the stores of one launch, and starts loading the settings and the library. */
export function StoresProvider({ children }: StoresProviderProps): ReactElement {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));

  useEffect(() => {
    void stores.settings.getState().loadSettings();
    void stores.library.getState().loadLibrary();
    const { enableAnalysis, disableAnalysis } = stores.analysis.getState();
    enableAnalysis();
    // Android can recreate the activity in a running process. Only the next stores may then write to a session.
    return () => {
      disableAnalysis();
      stores.library.getState().stopRegrading();
    };
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
