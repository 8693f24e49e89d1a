import { create } from 'zustand';

import type { DialogText, SystemDialogs } from '@/src/services/system-dialogs';

export interface AlertButton {
  label: string;
  isDestructive: boolean;
}

interface PendingAlert extends DialogText {
  buttons: AlertButton[];
  resolve(pressedButton: AlertButton): void;
}

/** `AlertDialog` shows the first alert of the queue. */
export const useAlertStore = create<{ queue: PendingAlert[] }>(() => ({ queue: [] }));

function openAlert({ title, message }: DialogText, buttons: AlertButton[]): Promise<AlertButton> {
  return new Promise((resolve) => {
    useAlertStore.setState(({ queue }) => ({ queue: [...queue, { title, message, buttons, resolve }] }));
  });
}

export function closeAlert(pressedButton: AlertButton): void {
  const [alert, ...queue] = useAlertStore.getState().queue;
  useAlertStore.setState({ queue });
  alert.resolve(pressedButton);
}

export const systemDialogs: SystemDialogs = {
  async confirmDestructiveAction(request) {
    const pressedButton = await openAlert(request, [
      { label: request.cancelLabel, isDestructive: false },
      { label: request.confirmLabel, isDestructive: true },
    ]);
    return pressedButton.isDestructive;
  },

  showMessage(text) {
    void openAlert(text, [{ label: 'OK', isDestructive: false }]);
  },

  async openAppSettings() {
    systemDialogs.showMessage({
      title: 'Settings',
      message: "On a phone, this opens CourtCoil's page in Settings.",
    });
  },
};
