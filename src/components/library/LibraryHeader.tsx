import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { TabTitle } from '@/src/components/ui/TabTitle';
import { formatCount } from '@/src/format/numbers';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function LibraryHeader(): ReactElement {
  const sessionCount = useLibraryStore((state) => state.sessions.length);
  return (
    <View style={styles.header}>
      <TabTitle>Library</TabTitle>
      {sessionCount > 0 && <Text style={textStyles.label}>{formatCount(sessionCount, 'session')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
