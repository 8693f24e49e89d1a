import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { useCurrentSession } from './session-context';
import { useTabContentStyle } from './use-tab-content-style';
import { VideoSpeedOptions } from './VideoSpeedOptions';

export function VideoSpeedPrompt(): ReactElement {
  const { id } = useCurrentSession();
  const contentStyle = useTabContentStyle();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle} testID="video-speed-prompt">
      <View style={styles.header}>
        <IconBadge icon="speedometer" size={56} />
        <View style={styles.headerText}>
          <Text role="heading" style={textStyles.sheetTitle}>
            This looks like slow motion
          </Text>
          <Text style={textStyles.body}>
            Your scores depend on timing. Choose the video speed to see them.
          </Text>
        </View>
      </View>
      <VideoSpeedOptions />
      <ActionButton
        label="Watch the video first"
        icon="play"
        variant="neutral"
        onPress={() => router.navigate(`/session/${id}/video`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  headerText: { flex: 1, gap: 2 },
});
