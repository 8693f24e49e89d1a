import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { FILMING_TIPS } from './filming-tips';

export function FilmingTipsPanel(): ReactElement {
  return (
    <Panel style={styles.panel} testID="filming-tips">
      {FILMING_TIPS.map(({ icon, title, description }, index) => (
        <View key={title} accessible style={[styles.row, index > 0 && styles.separatedRow]}>
          <IconBadge icon={icon} color={colors.primaryLight} size={36} />
          <View style={styles.text}>
            <Text style={textStyles.bodyStrong}>{title}</Text>
            <Text style={textStyles.body}>{description}</Text>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  text: { flex: 1 },
});
