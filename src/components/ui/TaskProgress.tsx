import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { ProgressBar } from './ProgressBar';
import { ThumbnailImage } from './ThumbnailImage';

interface TaskProgressProps {
  title: string;
  /** Null until the thumbnail exists. */
  thumbnailUri: string | null;
  /** The completed fraction, from 0 to 1. */
  fraction: number;
  /** The current step, such as `Frame 212 of 600`. */
  statusText: string;
  hint: string;
  onCancel: () => void;
}

/** The full-screen layout of a long task on a video. The display stays awake while it is mounted. */
export function TaskProgress({
  title,
  thumbnailUri,
  fraction,
  statusText,
  hint,
  onCancel,
}: TaskProgressProps): ReactElement {
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.body}>
          <Panel style={styles.thumbnail}>
            <Icon name="film" size={40} color={colors.textMuted} />
            {thumbnailUri && (
              <>
                <ThumbnailImage source={thumbnailUri} blurRadius={24} style={StyleSheet.absoluteFill} />
                <ThumbnailImage source={thumbnailUri} contentFit="contain" style={styles.fittedImage} />
              </>
            )}
          </Panel>
          <View style={styles.progress}>
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberLarge}>
              {Math.round(fraction * 100)}%
            </Text>
            <ProgressBar fraction={fraction} accessibilityLabel={title} testID="task-progress-bar" />
            <Text style={styles.status}>{statusText}</Text>
          </View>
        </View>
        <Text style={styles.hint}>{hint}</Text>
      </ScrollView>
      <ActionButton
        label="Cancel"
        variant="neutral"
        onPress={onCancel}
        style={styles.cancelButton}
        testID="cancel-button"
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  title: { ...textStyles.stackTitle, textAlign: 'center' },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  thumbnail: { width: '100%', aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center' },
  fittedImage: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  progress: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  status: { ...textStyles.bodyStrong, fontVariant: ['tabular-nums'], textAlign: 'center' },
  hint: { ...textStyles.body, color: colors.textMuted, textAlign: 'center' },
  cancelButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
