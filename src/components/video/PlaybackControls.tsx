import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { Panel } from '@/src/components/ui/Panel';
import { formatTimestamp } from '@/src/format/time';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { PlayButton } from './PlayButton';
import { Scrubber, type ScrubberProps } from './Scrubber';
import { SpeedControl } from './SpeedControl';

export function PlaybackControls({ playback, range, markers }: ScrubberProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Scrubber playback={playback} range={range} markers={markers} />
      <View style={styles.row}>
        <PlayButton playback={playback} />
        <ElapsedTime playback={playback} range={range} />
        <View style={styles.speed}>
          <SpeedControl playback={playback} />
        </View>
      </View>
    </Panel>
  );
}

/** Hidden from screen readers, because the scrubber announces the same values. */
function ElapsedTime({ playback, range }: Omit<ScrubberProps, 'markers'>): ReactElement {
  const elapsedTime = useStore(playback, ({ timeMs }) => formatTimestamp(timeMs - range.startMs));
  return (
    <View aria-hidden>
      <Text style={textStyles.numberSmall} testID="elapsed-time">
        {elapsedTime}
      </Text>
      <Text style={textStyles.caption}>of {formatTimestamp(range.endMs - range.startMs)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // With large text, the speed control wraps onto a row of its own.
  speed: { flexGrow: 1, flexBasis: 170 },
});
