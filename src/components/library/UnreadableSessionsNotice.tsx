import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconRow } from '@/src/components/ui/IconRow';
import { Panel } from '@/src/components/ui/Panel';
import { formatSessionCount } from '@/src/format/sessions';
import { useConfirmedDeletion } from '@/src/hooks/use-delete-session';
import { useLibraryStore } from '@/src/hooks/use-stores';
import type { UnreadableSession } from '@/src/sessions/load-library';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

const DESCRIPTIONS: Record<UnreadableSession['cause'], string> = {
  corrupt: 'The saved results are damaged. Delete them to free up the space.',
  'newer-format': 'Saved by a newer version of CourtCoil. Update the app to see everything.',
};

/** Renders nothing when no session is unreadable for `cause`. */
export function UnreadableSessionsNotice({ cause }: Pick<UnreadableSession, 'cause'>): ReactElement | null {
  const unreadableSessions = useLibraryStore((state) => state.unreadableSessions);
  const confirmAndDelete = useConfirmedDeletion();
  const sessionIds = unreadableSessions.filter((session) => session.cause === cause).map(({ id }) => id);
  if (sessionIds.length === 0) return null;

  const countText = formatSessionCount(sessionIds.length);
  const confirmation = {
    title: `Delete ${countText}?`,
    message: 'Videos recorded in CourtCoil will be gone for good. Imported originals stay in your photos.',
  };

  return (
    <Panel color={colors.warning} style={styles.panel}>
      <IconRow
        icon="warning"
        color={colors.warning}
        title={`Couldn't open ${countText}`}
        description={DESCRIPTIONS[cause]}
      />
      {cause === 'corrupt' && (
        <ActionButton
          label={`Delete ${countText}`}
          variant="neutral"
          onPress={() => confirmAndDelete(sessionIds, confirmation)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
