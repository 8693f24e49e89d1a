import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openComparison } from '@/src/components/compare/use-session-pair';
import { ActionTile } from '@/src/components/ui/ActionTile';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { IconButton } from '@/src/components/ui/IconButton';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

interface SessionMenuProps {
  session: Session;
  onDelete: () => void;
}

/** The header's menu button and its sheet. */
export function SessionMenu({ session: { id, name }, onDelete }: SessionMenuProps): ReactElement {
  const { sheetProps, openSheet, closeSheetThen } = useBottomSheet();
  return (
    <>
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="Session menu" onPress={openSheet} />
      <BottomSheet {...sheetProps} title={name} testID="session-menu">
        <View style={styles.row}>
          <ActionTile
            icon="download"
            color={colors.success}
            title="Export video"
            description="Save it with the skeleton on top"
            onPress={() => closeSheetThen(() => router.push(`/export/${id}`))}
          />
          <ActionTile
            icon="share-social"
            title="Share card"
            description="Send your results as a picture"
            onPress={() => closeSheetThen(() => router.push(`/share/${id}`))}
          />
        </View>
        <View style={styles.row}>
          <ActionTile
            icon="git-compare"
            color={colors.warning}
            title="Compare with…"
            description="See it beside another session"
            onPress={() => closeSheetThen(() => openComparison(id))}
          />
          <ActionTile
            icon="trash"
            color={colors.errorLight}
            title="Delete"
            description="Remove the video and its scores"
            onPress={() => closeSheetThen(onDelete)}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
