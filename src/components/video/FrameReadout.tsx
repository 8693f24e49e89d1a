import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { MetricName } from '@/src/analysis/types';
import { formatMetric, METRIC_LABELS } from '@/src/format/metrics';
import { describeValue } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import type { PlaybackStore } from './playback-store';
import { useCurrentSample } from './use-current-sample';

const METRIC_ROWS: readonly (readonly MetricName[])[] = [
  ['kneeL', 'kneeR', 'elbowL', 'elbowR'],
  ['torsoLean', 'stanceRatio'],
  ['shoulderLineAngle', 'hipLineAngle'],
  ['wristSpeedL', 'wristSpeedR'],
];
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

interface FrameReadoutProps {
  playback: PlaybackStore;
  samples: SessionSamples;
}

/** The metrics of the displayed frame. */
export function FrameReadout({ playback, samples }: FrameReadoutProps): ReactElement {
  const sample = useCurrentSample(playback, samples);
  return (
    <View testID="frame-readout">
      {METRIC_ROWS.map((names, rowIndex) => (
        <View key={names[0]} style={[styles.row, rowIndex > 0 && styles.separator]}>
          {names.map((name) => (
            <MetricCell key={name} name={name} value={sample?.metrics[name] ?? null} />
          ))}
        </View>
      ))}
    </View>
  );
}

function MetricCell({ name, value }: { name: MetricName; value: number | null }): ReactElement {
  const formattedValue = formatMetric(name, value);
  const minWidth = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';
  return (
    <View
      accessible
      accessibilityLabel={describeValue(METRIC_LABELS[name], formattedValue)}
      style={[styles.cell, { minWidth }]}
    >
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberSmall}>
        {formattedValue}
      </Text>
      <Text style={textStyles.caption}>{METRIC_LABELS[name]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingVertical: spacing.sm },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  cell: { flex: 1 },
});
