import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, ScrollView, StyleSheet, Text, View } from 'react-native';

import { SessionThumbnail } from '@/src/components/session-list/SessionThumbnail';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { Panel } from '@/src/components/ui/Panel';
import { formatDuration } from '@/src/format/time';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const BADGE_SIZE = 80;

interface ExportResultProps {
  session: Session;
  /** False while the photo library is still copying the video. */
  isSaved: boolean;
}

export function ExportResult({ session, isSaved }: ExportResultProps): ReactElement {
  const title = isSaved ? 'Saved to Photos' : 'Saving to Photos…';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isSaved ? (
          <IconBadge icon="checkmark-circle" color={colors.success} size={BADGE_SIZE} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        )}
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <Text style={styles.message}>With your skeleton, angles and swing scores.</Text>
        <Panel style={styles.card}>
          <View style={styles.frame}>
            <SessionThumbnail
              session={session}
              style={[styles.thumbnail, { aspectRatio: session.width / session.height }]}
            />
          </View>
          <View style={styles.caption}>
            <Text numberOfLines={1} style={styles.name}>
              {session.name}
            </Text>
            <Text style={textStyles.label}>MP4 · {formatDuration(session.durationMs)}</Text>
          </View>
        </Panel>
      </ScrollView>
      <ActionButton label="Done" disabled={!isSaved} onPress={navigateBack} style={styles.doneButton} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  spinner: { height: BADGE_SIZE },
  title: { ...textStyles.tabTitle, marginTop: spacing.lg, textAlign: 'center' },
  message: { ...textStyles.body, marginTop: spacing.xs, textAlign: 'center' },
  card: { width: '100%', maxWidth: 420, marginTop: spacing.xl, padding: spacing.md },
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  thumbnail: { width: 'auto', height: '100%', borderRadius: 0 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.xs,
  },
  name: { ...textStyles.cardTitle, flex: 1 },
  doneButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
