import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, Text } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { describeScore, formatScore } from '@/src/format/numbers';
import { formatSwingTitle } from '@/src/format/swings';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { getScoreColor } from '@/src/theme/score-colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { SIDE_LABELS, type ComparisonSide } from './session-pair';
import { SwingOption } from './SwingOption';
import type { SwingSelection } from './use-swing-clip';

/** One side's swing, and the sheet that replaces it. */
export function SwingPicker({
  side,
  swings,
  selectedSwing,
  bestSwing,
  onSelect,
}: SwingSelection & { side: ComparisonSide }): ReactElement {
  const { sheetProps, openSheet } = useBottomSheet();
  const title = formatSwingTitle(selectedSwing);

  function selectSwing(swing: Swing): void {
    void Haptics.selectionAsync();
    sheetProps.onClose();
    onSelect(swing);
  }

  return (
    <>
      <TouchTarget
        accessibilityLabel={`${SIDE_LABELS[side]} swing. ${describeScore(title, selectedSwing.score)}`}
        accessibilityHint="Chooses another swing"
        onPress={openSheet}
        style={styles.button}
      >
        <Text numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-down" size={14} color={colors.textSecondary} />
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.score}>
          {formatScore(selectedSwing.score)}
        </Text>
        <Icon name="ellipse" size={10} color={getScoreColor(selectedSwing.score)} />
      </TouchTarget>
      <BottomSheet
        {...sheetProps}
        title={`Choose the “${SIDE_LABELS[side]}” swing`}
        isScrollable={false}
        testID="swing-picker"
      >
        <FlatList
          data={swings}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <SwingOption
              swing={item}
              isBest={item === bestSwing}
              isSelected={item === selectedSwing}
              onPress={() => selectSwing(item)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  title: { ...textStyles.bodyStrong, flexShrink: 1 },
  score: { ...textStyles.numberSmall, marginLeft: 'auto' },
  list: { gap: spacing.sm },
});
