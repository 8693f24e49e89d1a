import type { ReactElement } from 'react';

import { ActionButtonPair } from '@/src/components/ui/ActionButtonPair';
import { useAnalyzeAgain } from '@/src/hooks/use-analyze-again';
import { useConfirmedDeletion } from '@/src/hooks/use-delete-session';
import type { UnreadableSession } from '@/src/sessions/read-library';

import { RecoveryCard } from './RecoveryCard';

const CORRUPT_RECORD_TEXT = {
  icon: 'construct',
  title: "Couldn't open a session",
  message: 'Its saved results are damaged. Analyse its video to rebuild them.',
} as const;

const MISSING_RECORD_TEXT = {
  icon: 'videocam',
  title: 'We kept your video',
  message: "It's saved on your phone. Analyse it to get your scores.",
} as const;

const DELETION_CONFIRMATION = {
  title: 'Delete this video?',
  message:
    'If you recorded it in CourtCoil, it will be gone for good. An imported original stays in your photos.',
};

export function RecoverableVideoCard({
  session: { id, cause },
}: {
  session: UnreadableSession;
}): ReactElement {
  const analyzeAgain = useAnalyzeAgain(id);
  const confirmAndDelete = useConfirmedDeletion();
  const text = cause === 'missing-record' ? MISSING_RECORD_TEXT : CORRUPT_RECORD_TEXT;
  return (
    <RecoveryCard {...text} testID="recoverable-video-card">
      <ActionButtonPair
        neutralAction={{ label: 'Delete', onPress: () => confirmAndDelete(id, DELETION_CONFIRMATION) }}
        mainAction={{ label: 'Analyse', onPress: analyzeAgain }}
      />
    </RecoveryCard>
  );
}
