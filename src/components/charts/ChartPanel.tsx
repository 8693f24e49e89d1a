import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Badge } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface ChartPanelProps {
  badge: Badge;
  title: string;
  caption: string;
  children: ReactNode;
  testID: string;
}

export function ChartPanel({ badge, title, caption, children, testID }: ChartPanelProps): ReactElement {
  return (
    <Panel color={badge.color} style={styles.panel} testID={testID}>
      <View style={styles.header}>
        <IconBadge {...badge} size={32} />
        <View style={styles.labels}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <Text style={textStyles.caption}>{caption}</Text>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  title: { ...textStyles.sectionLabel, color: colors.textPrimary },
});
