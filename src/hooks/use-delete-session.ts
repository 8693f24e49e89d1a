import { RETRY_MESSAGE } from '@/src/format/error-messages';
import { useServices } from '@/src/services/services-context';
import type { DialogText } from '@/src/services/system-dialogs';
import type { Session, SessionSource } from '@/src/storage/session-schema';

import { useLibraryStore } from './use-stores';

const CONFIRMATION_MESSAGES: Record<SessionSource, string> = {
  recorded: "Your recording and its scores will be gone for good. They aren't saved anywhere else.",
  imported:
    "Its scores and CourtCoil's copy of the video will be removed. The original stays in your photos.",
};

/**
 * Returns a function that asks for confirmation, deletes `session` and resolves to whether it was deleted.
 * It reports a failure to the player and never rejects.
 */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const confirmAndDelete = useConfirmedDeletion();
  return ({ id, name, source }) =>
    confirmAndDelete(id, { title: `Delete “${name}”?`, message: CONFIRMATION_MESSAGES[source] });
}

/** Like `useDeleteSession`, by id, for a session whose record may be unreadable. */
export function useConfirmedDeletion(): (sessionId: string, confirmation: DialogText) => Promise<boolean> {
  const { systemDialogs } = useServices();
  const deleteSession = useLibraryStore((state) => state.deleteSession);

  return async (sessionId, confirmation) => {
    const isConfirmed = await systemDialogs.confirmDestructiveAction({
      ...confirmation,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (!isConfirmed) return false;
    try {
      await deleteSession(sessionId);
      return true;
    } catch {
      systemDialogs.showMessage({
        title: "Couldn't delete this session",
        message: RETRY_MESSAGE,
      });
      return false;
    }
  };
}
