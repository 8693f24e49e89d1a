import * as Haptics from 'expo-haptics';
import { memo, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SessionListItem } from '@/src/components/session-list/SessionListItem';
import { useDeleteSession } from '@/src/hooks/use-delete-session';
import { useOpenSession } from '@/src/hooks/use-open-session';
import type { Session } from '@/src/storage/session-schema';

import { ROW_ACTION_NAMES, ROW_ACTIONS } from './row-actions';
import type { SessionSheetsHandle } from './SessionSheets';
import { SwipeAction } from './SwipeAction';

const ACCESSIBILITY_ACTIONS = ROW_ACTION_NAMES.map((name) => ({ name, label: ROW_ACTIONS[name].label }));

/** The row whose swipe action is showing. */
export interface SwipedRow {
  sessionId: string;
  close: () => void;
}

interface LibraryRowProps {
  session: Session;
  sheetsRef: RefObject<SessionSheetsHandle | null>;
  /** Shared by all rows, so that at most one is swiped. */
  swipedRowRef: RefObject<SwipedRow | null>;
}

export const LibraryRow = memo(function LibraryRow({
  session,
  sheetsRef,
  swipedRowRef,
}: LibraryRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const openSession = useOpenSession();
  const deleteSession = useDeleteSession();

  function handleSwipeStart(): void {
    isSwipedRef.current = true;
    if (swipedRowRef.current?.sessionId !== session.id) swipedRowRef.current?.close();
    swipedRowRef.current = { sessionId: session.id, close: () => swipeableRef.current?.close() };
  }

  function handleSwipeRelease(direction: SwipeDirection): void {
    void Haptics.selectionAsync();
    // The swipeable's right action container covers its left action and intercepts presses on it.
    if (direction === SwipeDirection.RIGHT) runAction('rename');
  }

  function handleSwipeClose(): void {
    isSwipedRef.current = false;
  }

  function handlePress(): void {
    // The release that ends a swipe is not a press.
    if (isSwipedRef.current) return;
    swipedRowRef.current?.close();
    openSession(session);
  }

  function runAction(actionName: string): void {
    swipeableRef.current?.close();
    if (actionName === 'rename') sheetsRef.current?.openRenameSheet(session);
    if (actionName === 'delete') void deleteSession(session);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootFriction={8}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={handleSwipeRelease}
      onSwipeableClose={handleSwipeClose}
      renderLeftActions={() => <SwipeAction name="rename" />}
      renderRightActions={() => <SwipeAction name="delete" onPress={() => runAction('delete')} />}
      testID="library-row"
    >
      <SessionListItem
        session={session}
        onPress={handlePress}
        onLongPress={() => sheetsRef.current?.openMenuSheet(session)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
});
