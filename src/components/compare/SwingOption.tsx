import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Icon } from '@/src/components/ui/Icon';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatSwingDetails, formatSwingTitle } from '@/src/format/swings';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface SwingOptionProps {
  swing: Swing;
  isBest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SwingOption({ swing, isBest, isSelected, onPress }: SwingOptionProps): ReactElement {
  return (
    <TouchTarget accessibilityRole="radio" aria-checked={isSelected} onPress={onPress}>
      <Panel variant="opaque" color={isSelected ? colors.primary : undefined} style={styles.panel}>
        <ScoreRing score={swing.score} size="small" />
        <View style={styles.labels}>
          <Text style={textStyles.cardTitle}>
            {formatSwingTitle(swing)}
            {isBest && ' · Best'}
            {!swing.graded && ' · Ungraded'}
          </Text>
          <Text style={textStyles.body}>{formatSwingDetails(swing)}</Text>
        </View>
        {isSelected && <Icon name="checkmark-circle" size={20} color={colors.primaryLight} />}
      </Panel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1, gap: 2, marginLeft: spacing.md },
});
