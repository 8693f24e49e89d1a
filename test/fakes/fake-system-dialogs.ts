import type { ConfirmationRequest, DialogText, SystemDialogs } from '@/src/services/system-dialogs';

export interface FakeSystemDialogs extends SystemDialogs {
  /** The player's answer to every confirmation. */
  confirmationAnswer: boolean;
  confirmations: ConfirmationRequest[];
  messages: DialogText[];
  openedSettingsCount: number;
}

export function createFakeSystemDialogs(): FakeSystemDialogs {
  const dialogs: FakeSystemDialogs = {
    confirmationAnswer: true,
    confirmations: [],
    messages: [],
    openedSettingsCount: 0,

    async confirmDestructiveAction(request) {
      dialogs.confirmations.push(request);
      return dialogs.confirmationAnswer;
    },
    showMessage(text) {
      dialogs.messages.push(text);
    },
    async openAppSettings() {
      dialogs.openedSettingsCount++;
    },
  };
  return dialogs;
}
