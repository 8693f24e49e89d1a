import { useState } from 'react';

import { useLibraryStore } from '@/src/hooks/use-stores';
import { hasErrorCode } from '@/src/services/service-error';
import { useServices } from '@/src/services/services-context';
import type { ConfirmationRequest } from '@/src/services/system-dialogs';
import { sessionNameSchema } from '@/src/sessions/session-name-schema';
import type { Session } from '@/src/storage/session-schema';

const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard the new name?',
  message: "You haven't saved it yet.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface RenameForm {
  name: string;
  errorMessage: string | null;
  changeName: (name: string) => void;
  saveName: () => Promise<void>;
  /** Asks for confirmation when typed text would be lost. */
  cancelRename: () => Promise<void>;
  resetForm: () => void;
}

/** Calls `onFinish` after the name has been saved or discarded. */
export function useRenameForm(session: Session, onFinish: () => void): RenameForm {
  const { systemDialogs } = useServices();
  const renameSession = useLibraryStore((state) => state.renameSession);
  const [draftName, setDraftName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const name = draftName ?? session.name;

  function changeName(nextName: string | null): void {
    setDraftName(nextName);
    setErrorMessage(null);
  }

  async function saveName(): Promise<void> {
    const result = sessionNameSchema.safeParse(name);
    if (!result.success) {
      setErrorMessage(result.error.issues[0].message);
      return;
    }
    try {
      await renameSession(session.id, result.data);
      onFinish();
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'storage-full')
          ? 'Your phone is out of storage. Free up some space, then save again.'
          : "Couldn't save the name. Try again.",
      );
    }
  }

  async function cancelRename(): Promise<void> {
    const hasUnsavedText = name.trim() !== '' && name.trim() !== session.name;
    if (!hasUnsavedText || (await systemDialogs.confirmDestructiveAction(DISCARD_CONFIRMATION))) onFinish();
  }

  return { name, errorMessage, changeName, saveName, cancelRename, resetForm: () => changeName(null) };
}
