import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';

import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { Icon } from '@/src/components/ui/Icon';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryRow, type SwipedRow } from './LibraryRow';
import { SessionSheets, type SessionSheetsHandle } from './SessionSheets';
import { UnreadableSessionCards } from './UnreadableSessionCards';

/** The height of the mounted rows, in viewport heights. */
const RENDER_WINDOW_SIZE = 7;

export function LibraryList(): ReactElement {
  const sessions = useLibraryStore((state) => state.sessions);
  const hasUnreadableSessions = useLibraryStore((state) => state.unreadableSessions.length > 0);
  const paddingBottom = useFloatingControlsPadding();
  const sheetsRef = useRef<SessionSheetsHandle>(null);
  const swipedRowRef = useRef<SwipedRow>(null);

  if (sessions.length === 0 && !hasUnreadableSessions) return <EmptyLibrary />;

  return (
    <>
      <FlatList
        data={sessions}
        renderItem={({ item }) => (
          <LibraryRow session={item} sheetsRef={sheetsRef} swipedRowRef={swipedRowRef} />
        )}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={
          <View style={styles.header}>
            <UnreadableSessionCards />
            {sessions.length > 0 && (
              <View aria-hidden style={styles.hint}>
                <Icon name="swap-horizontal" size={14} color={colors.textMuted} />
                <Text style={styles.hintText}>Swipe right to rename, left to delete</Text>
              </View>
            )}
          </View>
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
        testID="library-list"
      />
      <SessionSheets ref={sheetsRef} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: spacing.xs,
  },
  hintText: { ...textStyles.caption, flexShrink: 1 },
});
