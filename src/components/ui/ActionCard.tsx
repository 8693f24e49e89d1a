import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './icon-name';
import { IconBadge } from './IconBadge';
import { Panel } from './Panel';
import { TouchTarget } from './TouchTarget';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  isHighlighted?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A full-width card that opens another screen. */
export function ActionCard({
  icon,
  title,
  description,
  isHighlighted,
  ...targetProps
}: ActionCardProps): ReactElement {
  return (
    <TouchTarget {...targetProps} accessibilityLabel={title} accessibilityHint={description}>
      <Panel color={isHighlighted ? colors.primary : undefined} style={styles.panel}>
        <IconBadge icon={icon} shape="square" size={48} />
        <View style={styles.text}>
          <Text style={textStyles.cardTitle}>{title}</Text>
          <Text style={textStyles.body}>{description}</Text>
        </View>
        <Icon name="chevron-forward" size={20} color={colors.primary} />
      </Panel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
