import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/src/components/ui/icon-name';
import { IconRow } from '@/src/components/ui/IconRow';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

interface RecoveryCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
  testID?: string;
}

/** Reports a problem with stored data on a screen whose other content is still usable. */
export function RecoveryCard({ icon, title, message, children, testID }: RecoveryCardProps): ReactElement {
  return (
    <Panel color={colors.warning} style={styles.panel} testID={testID}>
      <IconRow icon={icon} color={colors.warning} title={title} description={message} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
