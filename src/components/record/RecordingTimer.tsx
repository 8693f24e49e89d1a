import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatDuration } from '@/src/format/time';
import { MAX_CLIP_DURATION_MS } from '@/src/sessions/clip-limits';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { OVERLAY_PILL_STYLE } from './overlay-style';

const MAX_DURATION_TEXT = formatDuration(MAX_CLIP_DURATION_MS);

interface RecordingTimerProps {
  elapsedMs: number;
  isRecording: boolean;
}

export function RecordingTimer({ elapsedMs, isRecording }: RecordingTimerProps): ReactElement {
  const elapsedText = formatDuration(elapsedMs);
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={`${elapsedText} of ${MAX_DURATION_TEXT} recorded`}
      style={styles.pill}
    >
      <View style={[styles.indicator, { backgroundColor: isRecording ? colors.primary : colors.neutral }]} />
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberSmall}>
        {elapsedText}
        <Text style={styles.maximum}> / {MAX_DURATION_TEXT}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...OVERLAY_PILL_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  indicator: { width: 10, height: 10, borderRadius: radii.pill },
  maximum: { color: colors.textSecondary },
});
