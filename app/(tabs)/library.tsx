import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { LibraryList } from '@/src/components/library/LibraryList';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { formatCount } from '@/src/format/numbers';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

export default function LibraryScreen(): ReactElement {
  const sessionCount = useLibraryStore((state) => state.sessions.length);
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="library-screen">
      <View style={styles.header}>
        <Text role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.tabTitle}>
          Library
        </Text>
        {sessionCount > 0 && <Text style={textStyles.label}>{formatCount(sessionCount, 'session')}</Text>}
      </View>
      <LibraryBoundary>
        <LibraryList />
      </LibraryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
