import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { CaptionedButton } from '@/src/components/video/CaptionedButton';
import { PlaybackControls } from '@/src/components/video/PlaybackControls';
import { SpeedControl } from '@/src/components/video/SpeedControl';
import type { TransportStore } from '@/src/components/video/transport';
import { formatNumber } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { getSharedRange, getSharedRates, type AlignedClip } from './aligned-clip';
import { SIDE_LABELS } from './session-pair';

const MARKERS = [{ peakMs: 0, label: 'Peak', color: colors.primaryLight }];

interface SynchronizedControlsProps {
  playback: TransportStore;
  clips: readonly AlignedClip[];
  isMirrored: boolean;
  onMirrorChange: (isMirrored: boolean) => void;
}

export function SynchronizedControls({
  playback,
  clips,
  isMirrored,
  onMirrorChange,
}: SynchronizedControlsProps): ReactElement {
  const hasSlowMotion = clips.some(({ slowMotionFactor }) => slowMotionFactor > 1);
  return (
    <>
      <PlaybackControls
        playback={playback}
        range={getSharedRange(clips)}
        markers={MARKERS}
        leading={<PeakOffset playback={playback} />}
        trailing={
          <CaptionedButton
            icon="contrast"
            caption="Mirror"
            accessibilityLabel={`Mirror the “${SIDE_LABELS.after}” video`}
            isChecked={isMirrored}
            onPress={() => onMirrorChange(!isMirrored)}
          />
        }
      >
        <SpeedControl playback={playback} rates={getSharedRates(clips)} />
      </PlaybackControls>
      <Text style={styles.footnote}>
        Lined up at the peak, when the hand moves fastest.
        {hasSlowMotion && '\nSlow motion is matched to real time, so both stay in step.'}
      </Text>
    </>
  );
}

function PeakOffset({ playback }: { playback: TransportStore }): ReactElement {
  const offset = useStore(playback, ({ timeMs }) => formatNumber(timeMs / 1000, 2, ' s'));
  return (
    <View accessible style={styles.offset} testID="peak-offset">
      <Text adjustsFontSizeToFit numberOfLines={1} style={textStyles.numberSmall}>
        {offset}
      </Text>
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.caption}>
        from peak
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offset: { alignItems: 'center' },
  footnote: { ...textStyles.caption, textAlign: 'center' },
});
