import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { spacing } from '@/src/theme/layout';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
  testID: string;
}

export function SettingsPage({ title, children, testID }: SettingsPageProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID={testID}>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
