import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { PlayButton } from '@/src/components/video/PlayButton';
import { Scrubber } from '@/src/components/video/Scrubber';
import { SkeletonVideo } from '@/src/components/video/SkeletonVideo';
import { usePlayback } from '@/src/components/video/use-playback';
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
          </View>
        )}
        <SectionLabel>How fast does this clip play?</SectionLabel>
        <VideoSpeedOptions />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  video: { height: '36%', marginTop: spacing.lg, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  content: { paddingTop: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scrubber: { flex: 1 },
  error: { ...textStyles.body, color: colors.warning },
});
