import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeContent } from '@/src/components/home/HomeContent';
import { Wordmark } from '@/src/components/shell/Wordmark';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { spacing } from '@/src/theme/layout';

export default function HomeScreen(): ReactElement {
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="home-screen">
      <View style={styles.header}>
        <Wordmark />
      </View>
      <HomeContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
