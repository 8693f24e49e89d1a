import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { PlaybackStore } from '@/src/components/video/playback-store';
import { PlayButton } from '@/src/components/video/PlayButton';
import { Scrubber } from '@/src/components/video/Scrubber';
import { SkeletonVideo } from '@/src/components/video/SkeletonVideo';
import { usePlayback } from '@/src/components/video/use-playback';
import { formatTimestamp } from '@/src/format/time';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { useCurrentSession } from './session-context';
import { useTabContentStyle } from './use-tab-content-style';
import { VideoSpeedOptions } from './VideoSpeedOptions';

/** Plays the clip above the speed options. It has no rate control, which would distort the player's judgement. */
export function VideoSpeedPreview(): ReactElement {
  const { videoPath, durationMs } = useCurrentSession();
  const { fileStorage } = useServices();
  const { player, playback } = usePlayback(fileStorage.getUri(videoPath), { durationMs, samples: null });
  const hasFailed = useStore(playback, ({ status }) => status === 'failed');
  const contentStyle = useTabContentStyle();

  return (
    <>
      <SkeletonVideo player={player} playback={playback} analysis={null} style={styles.video} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[contentStyle, styles.content]}
        testID="video-speed-preview"
      >
        {hasFailed ? (
          <Text style={styles.error}>{"We couldn't play this video. You can still choose its speed."}</Text>
        ) : (
          <View style={styles.controls}>
            <PlayButton playback={playback} />
            <View style={styles.scrubber}>
              <Scrubber playback={playback} range={{ startMs: 0, endMs: durationMs }} markers={[]} />
            </View>
            <CurrentTime playback={playback} />
          </View>
        )}
        <SectionLabel>How fast does this clip play?</SectionLabel>
        <VideoSpeedOptions />
      </ScrollView>
    </>
  );
}

function CurrentTime({ playback }: { playback: PlaybackStore }): ReactElement {
  const timestamp = useStore(playback, ({ timeMs }) => formatTimestamp(timeMs));
  return <Text style={textStyles.numberSmall}>{timestamp}</Text>;
}

const styles = StyleSheet.create({
  video: { height: '36%', marginTop: spacing.lg, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  content: { paddingTop: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The margin offsets the empty marker row, which centres the track.
  scrubber: { flex: 1, marginBottom: spacing.md },
  error: { ...textStyles.body, color: colors.warning },
});
