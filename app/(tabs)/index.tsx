import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeContent } from '@/src/components/home/HomeContent';
import { AppMark } from '@/src/components/shell/AppMark';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { Wordmark } from '@/src/components/shell/Wordmark';
import { IconButton } from '@/src/components/ui/IconButton';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { spacing } from '@/src/theme/layout';

export default function HomeScreen(): ReactElement {
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="home-screen">
      <View style={styles.header}>
        <AppMark size={36} />
        <Wordmark />
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
          style={styles.settingsButton}
          testID="settings-button"
        />
      </View>
      <LibraryBoundary>
        <HomeContent />
      </LibraryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  settingsButton: { marginLeft: 'auto' },
});
