import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openComparison } from '@/src/components/compare/open-comparison';
import { ActionTile } from '@/src/components/ui/ActionTile';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { IconButton } from '@/src/components/ui/IconButton';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

import { useOpenVideoSpeedSheet } from './video-speed-context';
import { VideoSpeedCard } from './VideoSpeedCard';

interface SessionMenuProps {
  session: Session;
  onDelete: () => void;
}

/** The header's menu button and its sheet. */
export function SessionMenu({
  session: { id, name, slowMotionSuspected },
  onDelete,
}: SessionMenuProps): ReactElement {
  const { sheetProps, openSheet, closeSheetAndRun } = useBottomSheet();
  const openVideoSpeedSheet = useOpenVideoSpeedSheet();
  const chooseVideoSpeed = (): void => closeSheetAndRun(openVideoSpeedSheet);

  /** Returns the props of a tile whose route outputs scores, which do not exist until the speed is known. */
  function getOutputTileProps(description: string, href: Href): { description: string; onPress: () => void } {
    if (slowMotionSuspected) return { description: 'Needs the video speed first', onPress: chooseVideoSpeed };
    return { description, onPress: () => closeSheetAndRun(() => router.push(href)) };
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="Session menu" onPress={openSheet} />
      <BottomSheet {...sheetProps} title={name} testID="session-menu">
        <VideoSpeedCard onPress={chooseVideoSpeed} />
        <View style={styles.row}>
          <ActionTile
            icon="download"
            color={colors.success}
            title="Export video"
            {...getOutputTileProps('Save it with the skeleton on top', `/export/${id}`)}
          />
          <ActionTile
            icon="share-social"
            title="Share card"
            {...getOutputTileProps('Send your results as a picture', `/share/${id}`)}
          />
        </View>
        <View style={styles.row}>
          <ActionTile
            icon="git-compare"
            color={colors.warning}
            title="Compare with…"
            description="See it beside another session"
            onPress={() => closeSheetAndRun(() => openComparison(id))}
          />
          <ActionTile
            icon="trash"
            color={colors.errorLight}
            title="Delete"
            description="Remove the video and its scores"
            onPress={() => closeSheetAndRun(onDelete)}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
