import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import type { IconName } from './icon-name';
import { IconBadge } from './IconBadge';
import { Panel } from './Panel';
import { TouchTarget } from './TouchTarget';

interface ActionTileProps {
  icon: IconName;
  title: string;
  description?: string;
  /** A `#RRGGBB` colour for the icon. */
  color?: string;
  onPress: () => void;
  testID?: string;
}

/** Tiles in a row share its width and height equally. */
export function ActionTile({
  icon,
  title,
  description,
  color,
  onPress,
  testID,
}: ActionTileProps): ReactElement {
  return (
    <TouchTarget
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.tile}
      testID={testID}
    >
      <Panel style={styles.panel}>
        <IconBadge icon={icon} color={color} shape="square" />
        <Text style={styles.title}>{title}</Text>
        {description && <Text style={textStyles.body}>{description}</Text>}
      </Panel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  panel: { flexGrow: 1, gap: spacing.xs },
  title: { ...textStyles.cardTitle, marginTop: spacing.sm },
});
