import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { CaptureCards } from '@/src/components/capture/CaptureCards';
import { FilmingTipsPanel } from '@/src/components/capture/FilmingTipsPanel';
import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { Panel } from '@/src/components/ui/Panel';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { SwingIllustration } from './SwingIllustration';
import { UnreadableSessionCards } from './UnreadableSessionCards';

export function EmptyHome(): ReactElement {
  const paddingBottom = useFloatingControlsPadding();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]} testID="empty-home">
      <UnreadableSessionCards />
      <Panel style={styles.introduction}>
        <SwingIllustration size={112} />
        <View style={styles.introductionText}>
          <Text role="heading" style={textStyles.sheetTitle}>
            Grade your first swings
          </Text>
          <Text style={textStyles.body}>
            Get a score for every stroke and see what to practise, all on your phone.
          </Text>
        </View>
      </Panel>
      <CaptureCards />
      <SectionLabel>Filming tips</SectionLabel>
      <FilmingTipsPanel />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introductionText: { flex: 1, gap: spacing.xs },
});
