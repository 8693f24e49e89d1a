import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import type { SelectionOption } from '@/src/components/ui/selection-props';
import { TabTitle } from '@/src/components/ui/TabTitle';
import { useReadySessions } from '@/src/hooks/use-sessions';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

export type ComparisonMode = 'numbers' | 'swings';

const MODE_OPTIONS: readonly SelectionOption<ComparisonMode>[] = [
  { value: 'numbers', label: 'Numbers' },
  { value: 'swings', label: 'Swings' },
];
const MIN_SWITCH_WIDTH = 170;

interface CompareHeaderProps {
  mode: ComparisonMode;
  onModeChange: (mode: ComparisonMode) => void;
}

/** The mode switch shares the title's row to leave height for the videos, and wraps below it with large text. */
export function CompareHeader({ mode, onModeChange }: CompareHeaderProps): ReactElement {
  const hasPair = useReadySessions().length >= 2;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  return (
    <View style={styles.header}>
      <TabTitle style={styles.title}>Compare</TabTitle>
      {hasPair && (
        <View style={[styles.modeSwitch, { flexBasis: MIN_SWITCH_WIDTH * fontScale }]}>
          <SegmentedControl
            accessibilityLabel="What to compare"
            options={MODE_OPTIONS}
            value={mode}
            onChange={onModeChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  title: { paddingVertical: spacing.md },
  modeSwitch: { flexGrow: 1, paddingVertical: spacing.xs },
});
