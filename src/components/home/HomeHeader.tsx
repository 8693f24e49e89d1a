import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/src/components/shell/AppMark';
import { IconButton } from '@/src/components/ui/IconButton';
import { spacing } from '@/src/theme/layout';

import { Wordmark } from './Wordmark';

export function HomeHeader(): ReactElement {
  return (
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
