import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import type { IconName } from './icon-name';
import { IconBadge } from './IconBadge';

export interface IconRowProps {
  icon: IconName;
  title: string;
  description: string;
  /** A `#RRGGBB` colour for the icon. */
  color?: string;
  /** Draws a hairline above the row. */
  hasSeparator?: boolean;
  /** Displayed at the trailing edge. */
  children?: ReactNode;
}

/** A non-interactive row of a `Panel`. */
export function IconRow({
  icon,
  title,
  description,
  color = colors.primaryLight,
  hasSeparator,
  children,
}: IconRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, hasSeparator && styles.separatedRow]}>
      <IconBadge icon={icon} color={color} size={36} />
      <View style={styles.text}>
        <Text style={textStyles.bodyStrong}>{title}</Text>
        <Text style={textStyles.body}>{description}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatedRow: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  text: { flex: 1 },
});
