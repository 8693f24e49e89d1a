import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/icon-name';
import { NEWER_VERSION_MESSAGE } from '@/src/format/error-messages';
import { useAnalyzeAgain } from '@/src/hooks/use-analyze-again';
import type { DataErrorCause } from '@/src/storage/storage-errors';

import { RecoveryCard } from './RecoveryCard';

const DESCRIPTIONS: Record<DataErrorCause, { icon: IconName; message: string; canAnalyzeAgain: boolean }> = {
  corrupt: {
    icon: 'construct',
    message: "Some of this session's saved results are damaged. Analyse the video again to rebuild them.",
    canAnalyzeAgain: true,
  },
  'newer-format': { icon: 'arrow-up-circle', message: NEWER_VERSION_MESSAGE, canAnalyzeAgain: false },
  'storage-full': {
    icon: 'file-tray-full',
    message: 'Your phone is out of storage. Free up some space, then restart CourtCoil.',
    canAnalyzeAgain: false,
  },
  unknown: {
    icon: 'alert-circle',
    message: "Restart CourtCoil. If that doesn't help, analyse the video again.",
    canAnalyzeAgain: true,
  },
};

interface SessionDataErrorProps {
  sessionId: string;
  cause: DataErrorCause;
  title: string;
  /** A `screen` replaces the content, and a `card` appears beside it. */
  variant?: 'screen' | 'card';
  testID?: string;
}

/** The error state of every view whose session data could not be read or re-graded. */
export function SessionDataError({
  sessionId,
  cause,
  title,
  variant = 'screen',
  testID,
}: SessionDataErrorProps): ReactElement {
  const analyzeAgain = useAnalyzeAgain(sessionId);
  const { icon, message, canAnalyzeAgain } = DESCRIPTIONS[cause];
  const Container = variant === 'card' ? RecoveryCard : EmptyState;
  return (
    <Container icon={icon} title={title} message={message} testID={testID}>
      {canAnalyzeAgain && <ActionButton label="Analyse again" icon="refresh" onPress={analyzeAgain} />}
    </Container>
  );
}
