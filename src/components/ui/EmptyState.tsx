import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import type { IconName } from './icon-name';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Tells the player what to do next. */
  message: string;
  /** The actions, typically `ActionButton`s. */
  children?: ReactNode;
  testID?: string;
}

/** An empty or error state. It is centred in the available height and scrolls when large text overflows. */
export function EmptyState({ icon, title, message, children, testID }: EmptyStateProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} testID={testID}>
      <IconBadge icon={icon} size={80} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.message}>{message}</Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const MAX_CONTENT_WIDTH = 320;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { ...textStyles.sheetTitle, alignSelf: 'stretch', marginTop: spacing.md, textAlign: 'center' },
  message: { ...textStyles.body, maxWidth: MAX_CONTENT_WIDTH, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.md, marginTop: spacing.xl },
});
