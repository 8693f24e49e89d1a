import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { useLibraryStore } from '@/src/hooks/use-stores';
import type { LibraryState } from '@/src/stores/library-store';

const ERROR_MESSAGES = {
  'not-found': 'It may have been deleted. Go back and choose another session.',
  'not-analyzed': "Its analysis didn't finish. Go back and analyse the video again.",
  corrupt: 'Its saved results are damaged. Analyse the video again to rebuild it.',
  'newer-format': 'It was saved by a newer version of CourtCoil. Update the app to open it.',
  'library-failed': "Your saved sessions didn't load. Try again in a moment.",
} as const;

/** The loading or error state of a `sessionId` that has no ready session. */
export function SessionFallback({ sessionId }: { sessionId: string }): ReactElement {
  const cause = useLibraryStore((library) => getFallbackCause(library, sessionId));
  const loadLibrary = useLibraryStore((library) => library.loadLibrary);
  if (cause === 'loading') return <LoadingState message="Opening your session…" />;

  return (
    <EmptyState
      icon="alert-circle"
      title="We couldn't open this session"
      message={ERROR_MESSAGES[cause]}
      testID="session-error"
    >
      {cause === 'library-failed' ? (
        <ActionButton label="Try again" icon="refresh" onPress={loadLibrary} />
      ) : (
        <ActionButton label="Go back" onPress={navigateBack} />
      )}
    </EmptyState>
  );
}

function getFallbackCause(library: LibraryState, sessionId: string): 'loading' | keyof typeof ERROR_MESSAGES {
  if (library.status === 'loading') return 'loading';
  if (library.status === 'failed') return 'library-failed';
  if (library.sessions.some(({ id }) => id === sessionId)) return 'not-analyzed';
  return library.unreadableSessions.find(({ id }) => id === sessionId)?.cause ?? 'not-found';
}
