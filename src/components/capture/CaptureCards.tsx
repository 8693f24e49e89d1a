import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { useCaptureOptions } from './use-capture-options';

export function CaptureCards(): ReactElement {
  const captureOptions = useCaptureOptions();
  return (
    <View style={styles.cards}>
      {captureOptions.map(({ id, icon, title, description, startCapture }) => (
        <TouchTarget
          key={id}
          accessibilityLabel={title}
          accessibilityHint={description}
          onPress={startCapture}
          testID={`${id}-card`}
        >
          <Panel color={id === 'record' ? colors.primary : undefined} style={styles.panel}>
            <IconBadge icon={icon} shape="square" size={48} />
            <View style={styles.text}>
              <Text style={textStyles.cardTitle}>{title}</Text>
              <Text style={textStyles.body}>{description}</Text>
            </View>
            <Icon name="chevron-forward" size={20} color={colors.primary} />
          </Panel>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
