import * as Haptics from 'expo-haptics';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/src/components/ui/ActionTile';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { useDeleteSession } from '@/src/hooks/use-delete-session';
import type { Session } from '@/src/storage/session-schema';
import { spacing } from '@/src/theme/layout';

import { RenameSheet } from './RenameSheet';
import { ROW_ACTION_NAMES, ROW_ACTIONS } from './row-actions';

export interface SessionSheetsHandle {
  openMenuSheet(session: Session): void;
  openRenameSheet(session: Session): void;
}

/** The sheets that all rows share. Their state is local, so that opening one does not re-render the list. */
export function SessionSheets({ ref }: { ref: Ref<SessionSheetsHandle> }): ReactElement | null {
  const [session, setSession] = useState<Session | null>(null);
  const menuSheet = useBottomSheet();
  const renameSheet = useBottomSheet();
  const deleteSession = useDeleteSession();

  useImperativeHandle(ref, () => ({
    openMenuSheet(selectedSession) {
      void Haptics.selectionAsync();
      setSession(selectedSession);
      menuSheet.openSheet();
    },
    openRenameSheet(selectedSession) {
      setSession(selectedSession);
      renameSheet.openSheet();
    },
  }));

  if (!session) return null;
  const actionHandlers = { rename: renameSheet.openSheet, delete: () => deleteSession(session) };

  return (
    <>
      <BottomSheet {...menuSheet.sheetProps} title={session.name} testID="row-menu-sheet">
        <View style={styles.tiles}>
          {ROW_ACTION_NAMES.map((name) => {
            const { label, icon, color } = ROW_ACTIONS[name];
            return (
              <ActionTile
                key={name}
                icon={icon}
                color={color}
                title={label}
                onPress={() => menuSheet.closeSheetAndRun(actionHandlers[name])}
              />
            );
          })}
        </View>
      </BottomSheet>
      <RenameSheet session={session} controller={renameSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
