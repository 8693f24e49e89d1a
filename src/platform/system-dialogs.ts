import { Alert, Linking } from 'react-native';

import type { SystemDialogs } from '@/src/services/system-dialogs';

export const systemDialogs: SystemDialogs = {
  confirmDestructiveAction({ title, message, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        // On Android, the back button or a tap outside dismisses the dialog without pressing a button.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
  showMessage: ({ title, message }) => Alert.alert(title, message),
  openAppSettings: () => Linking.openSettings(),
};
