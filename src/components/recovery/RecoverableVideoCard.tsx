import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { useAnalyzeAgain } from '@/src/hooks/use-analyze-again';
import { useConfirmedDeletion } from '@/src/hooks/use-delete-session';
import type { UnreadableSession } from '@/src/sessions/read-library';
import { spacing } from '@/src/theme/layout';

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
      <View style={styles.actions}>
        <ActionButton
          label="Delete"
          variant="neutral"
          onPress={() => confirmAndDelete(id, DELETION_CONFIRMATION)}
          style={styles.action}
        />
        <ActionButton label="Analyse" onPress={analyzeAgain} style={styles.action} />
      </View>
    </RecoveryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
