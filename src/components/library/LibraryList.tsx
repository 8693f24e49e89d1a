import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, Text, View, type ListRenderItemInfo } from 'react-native';

import { NewerSessionsCard } from '@/src/components/recovery/NewerSessionsCard';
import { RecoverableVideoCard } from '@/src/components/recovery/RecoverableVideoCard';
import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { Icon } from '@/src/components/ui/Icon';
import { useRecoverableSessions } from '@/src/hooks/use-sessions';
import { useLibraryStore } from '@/src/hooks/use-stores';
import type { UnreadableSession } from '@/src/sessions/read-library';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryRow, type SwipedRow } from './LibraryRow';
import { SessionSheets, type SessionSheetsHandle } from './SessionSheets';

/** The height of the mounted rows, in viewport heights. */
const RENDER_WINDOW_SIZE = 7;

export function LibraryList(): ReactElement {
  const sessions = useLibraryStore((state) => state.listedSessions);
  const hasUnreadableSessions = useLibraryStore((state) => state.unreadableSessions.length > 0);
  const recoverableSessions = useRecoverableSessions();
  const paddingBottom = useFloatingControlsPadding();
  const sheetsRef = useRef<SessionSheetsHandle>(null);
  const swipedRowRef = useRef<SwipedRow>(null);

  if (sessions.length === 0 && !hasUnreadableSessions) return <EmptyLibrary />;

  function renderRow({ item }: ListRenderItemInfo<UnreadableSession | Session>): ReactElement {
    if ('cause' in item) return <RecoverableVideoCard session={item} />;
    return (
      <>
        {item === sessions[0] && <SwipeHint />}
        <LibraryRow session={item} sheetsRef={sheetsRef} swipedRowRef={swipedRowRef} />
      </>
    );
  }

  return (
    <>
      <FlatList
        data={[...recoverableSessions, ...sessions]}
        renderItem={renderRow}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={NewerSessionsCard}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        testID="library-list"
      />
      <SessionSheets ref={sheetsRef} />
    </>
  );
}

function SwipeHint(): ReactElement {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="swap-horizontal" size={14} color={colors.textMuted} />
      <Text style={styles.hintText}>Swipe right to rename, left to delete</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: spacing.md,
  },
  hintText: { ...textStyles.caption, flexShrink: 1 },
});
