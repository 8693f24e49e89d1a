import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CompareContent } from '@/src/components/compare/CompareContent';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

export default function CompareScreen(): ReactElement {
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="compare-screen">
      <Text role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
        Compare
      </Text>
      <LibraryBoundary>
        <CompareContent />
      </LibraryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { ...textStyles.tabTitle, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
