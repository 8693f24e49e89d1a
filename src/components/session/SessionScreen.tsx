import { useState, type ReactElement, type ReactNode } from 'react';

import { navigateBack } from '@/src/components/ui/navigate-back';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useDeleteSession } from '@/src/hooks/use-delete-session';
import { useSession } from '@/src/hooks/use-sessions';
import type { Session } from '@/src/storage/session-schema';

import { SessionContext } from './session-context';
import { SessionFallback } from './SessionFallback';
import { SessionMenu } from './SessionMenu';
import { VideoSpeedSheetProvider } from './VideoSpeedSheetProvider';

interface SessionScreenProps {
  sessionId: string;
  /** Rendered only for a ready session, which it reads with `useCurrentSession`. */
  children: ReactNode;
}

export function SessionScreen({ sessionId, children }: SessionScreenProps): ReactElement {
  const session = useSession(sessionId);
  const deleteSession = useDeleteSession();
  // Suppresses the error state while the screen of a deleted session animates out.
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAndNavigateBack(readySession: Session): Promise<void> {
    setIsDeleting(true);
    if (await deleteSession(readySession)) navigateBack();
    else setIsDeleting(false);
  }

  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="session-screen">
      {session?.status === 'ready' ? (
        <SessionContext value={session}>
          <VideoSpeedSheetProvider>
            <StackHeader
              title={session.name}
              rightControl={<SessionMenu session={session} onDelete={() => deleteAndNavigateBack(session)} />}
            />
            {children}
          </VideoSpeedSheetProvider>
        </SessionContext>
      ) : (
        <>
          <StackHeader title={session?.name ?? 'Session'} />
          {!isDeleting && <SessionFallback sessionId={sessionId} />}
        </>
      )}
    </Screen>
  );
}
