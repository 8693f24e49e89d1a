import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/src/AppRoot';

import { devServices } from './dev-services';
import { AlertDialog } from './dialogs/AlertDialog';
import { VideoPickerSheet } from './picker/VideoPickerSheet';
import { SharedImageSheet } from './share/SharedImageSheet';

/** The phone app, with browser stand-ins for its services and for the system's own UI. */
export function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <AppRoot services={devServices} />
      <VideoPickerSheet />
      <SharedImageSheet />
      <AlertDialog />
    </SafeAreaProvider>
  );
}
