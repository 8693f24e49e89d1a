import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Swing } from '@/src/analysis/types';
import { formatScore } from '@/src/format/numbers';
import { formatTimestamp } from '@/src/format/time';
import { findNearestSwing } from '@/src/overlay/timeline';
import { spacing } from '@/src/theme/layout';
import { getScoreColor } from '@/src/theme/score-colors';
import { textStyles } from '@/src/theme/typography';

import { CaptionedButton } from './CaptionedButton';
import type { PlaybackStore } from './playback-store';
import { PlaybackControls } from './PlaybackControls';
import { SpeedControl } from './SpeedControl';
import type { SwingLoop } from './use-swing-loop';

const PLAYBACK_RATES = [0.25, 0.5, 1];

interface SwingControlProps {
  playback: PlaybackStore;
  /** Contains no excluded swing. */
  swings: readonly Swing[];
  loop: SwingLoop;
}

/** The controls of the Video tab. */
export function ReviewControls({
  durationMs,
  ...controlProps
}: SwingControlProps & { durationMs: number }): ReactElement {
  const { playback, swings, loop } = controlProps;
  const isReady = useStore(playback, ({ status }) => status === 'ready');
  return (
    <PlaybackControls
      playback={playback}
      range={{ startMs: 0, endMs: durationMs }}
      markers={swings.map(({ peakMs, score }) => ({
        peakMs,
        label: formatScore(score),
        color: getScoreColor(score),
      }))}
      leading={<SwingStepButton {...controlProps} direction={-1} />}
      trailing={<SwingStepButton {...controlProps} direction={1} />}
    >
      <View style={styles.row}>
        <ElapsedTime playback={playback} durationMs={durationMs} />
        <View style={styles.speed}>
          <SpeedControl playback={playback} rates={PLAYBACK_RATES} />
        </View>
        <CaptionedButton
          icon="repeat"
          caption="Loop"
          accessibilityLabel="Loop this swing"
          isChecked={loop.loopedSwing !== null}
          disabled={!isReady || swings.length === 0}
          onPress={loop.toggleLoop}
        />
      </View>
    </PlaybackControls>
  );
}

function SwingStepButton({
  playback,
  swings,
  loop,
  direction,
}: SwingControlProps & { direction: 1 | -1 }): ReactElement {
  const targetSwing = useStore(playback, ({ timeMs }) => {
    const originMs = loop.loopedSwing?.peakMs ?? timeMs;
    const candidates = swings.filter(({ peakMs }) => Math.sign(peakMs - originMs) === direction);
    return findNearestSwing(candidates, originMs);
  });
  return (
    <CaptionedButton
      icon={direction === 1 ? 'play-skip-forward' : 'play-skip-back'}
      caption="Swing"
      accessibilityLabel={direction === 1 ? 'Next swing' : 'Previous swing'}
      disabled={targetSwing === null}
      onPress={() => targetSwing && loop.selectSwing(targetSwing)}
    />
  );
}

/** Hidden from screen readers, because the scrubber announces the same values. */
function ElapsedTime({
  playback,
  durationMs,
}: {
  playback: PlaybackStore;
  durationMs: number;
}): ReactElement {
  const elapsedTime = useStore(playback, ({ timeMs }) => formatTimestamp(timeMs));
  return (
    <View aria-hidden style={styles.time} testID="time-readout">
      <Text style={textStyles.numberSmall} testID="elapsed-time">
        {elapsedTime}
      </Text>
      <Text style={textStyles.caption}>of {formatTimestamp(durationMs)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  time: { minWidth: 50 },
  // With large text, the controls wrap onto a second row.
  speed: { flexGrow: 1, flexBasis: 170 },
});
