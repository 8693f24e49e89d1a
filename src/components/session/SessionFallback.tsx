import type { ReactElement } from 'react';

import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { findSession, type LibraryState } from '@/src/stores/library-store';

const TITLE = "Couldn't open this session";

const ERROR_MESSAGES = {
  'not-found': 'It may have been deleted. Go back and choose another session.',
  'not-analyzed': "Its analysis didn't finish. Go back and analyse the video again.",
  'library-failed': "Your saved sessions didn't load. Try again in a moment.",
} as const;

type FallbackCause = 'loading' | 'corrupt' | 'newer-format' | keyof typeof ERROR_MESSAGES;

/** The loading or error state of a `sessionId` that has no ready session. */
export function SessionFallback({ sessionId }: { sessionId: string }): ReactElement {
  const cause = useLibraryStore((library) => getFallbackCause(library, sessionId));
  const loadLibrary = useLibraryStore((library) => library.loadLibrary);
  if (cause === 'loading') return <LoadingState message="Opening your session…" />;
  if (cause === 'corrupt' || cause === 'newer-format') {
    return <SessionDataError sessionId={sessionId} cause={cause} title={TITLE} testID="session-error" />;
  }

  return (
    <EmptyState icon="alert-circle" title={TITLE} message={ERROR_MESSAGES[cause]} testID="session-error">
      {cause === 'library-failed' ? (
        <ActionButton label="Try again" icon="refresh" onPress={loadLibrary} />
      ) : (
        <ActionButton label="Go back" onPress={navigateBack} />
      )}
    </EmptyState>
  );
}

function getFallbackCause(library: LibraryState, sessionId: string): FallbackCause {
  if (library.status === 'loading') return 'loading';
  if (library.status === 'failed') return 'library-failed';
  if (findSession(library, sessionId)) return 'not-analyzed';
  const cause = library.unreadableSessions.find(({ id }) => id === sessionId)?.cause ?? 'not-found';
  return cause === 'missing-record' ? 'not-analyzed' : cause;
}
