import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { ValueComparison } from '@/src/analysis/comparison';
import type { Badge } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { describeComparison, formatComparedValue, type ComparisonUnit } from './comparison-text';
import { DeltaBadge } from './DeltaBadge';
import { SIDE_LABELS } from './session-pair';

interface ComparisonTableProps {
  title: string;
  unit: ComparisonUnit;
  rows: readonly { label: string; badge: Badge; values: ValueComparison }[];
  footnote?: string;
  testID: string;
}

export function ComparisonTable({ title, unit, rows, footnote, testID }: ComparisonTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // With large text, the label takes a full line and the values wrap under it.
  const labelCellStyle = [styles.labelCell, fontScale > MAX_COMPACT_FONT_SCALE && styles.fullWidth];

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Panel style={styles.panel} testID={testID}>
        <View aria-hidden style={styles.row}>
          <View style={labelCellStyle} />
          <Text style={[textStyles.caption, styles.cell]}>{SIDE_LABELS.before}</Text>
          <Text style={[textStyles.caption, styles.cell]}>{SIDE_LABELS.after}</Text>
          <Text style={[styles.deltaHeading, styles.deltaCell]}>Change</Text>
        </View>
        {rows.map(({ label, badge, values }) => (
          <View
            key={label}
            accessible
            accessibilityLabel={describeComparison(label, values, unit)}
            style={[styles.row, styles.separator]}
          >
            <View style={labelCellStyle}>
              <IconBadge {...badge} size={28} />
              <Text style={styles.label}>{label}</Text>
            </View>
            <Text style={[styles.beforeValue, styles.cell]}>{formatComparedValue(values.before, unit)}</Text>
            <Text style={[textStyles.numberSmall, styles.cell]}>
              {formatComparedValue(values.after, unit)}
            </Text>
            <View style={styles.deltaCell}>
              <DeltaBadge delta={values.delta} unit={unit} />
            </View>
          </View>
        ))}
        {footnote && <Text style={[styles.footnote, styles.separator]}>{footnote}</Text>}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  separator: { borderTopWidth: 1, borderColor: colors.separator },
  labelCell: { width: '47%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidth: { width: '100%' },
  label: { ...textStyles.bodyStrong, flex: 1 },
  // Yoga has no automatic minimum width, so a cell with a `flexBasis` of 0 would collapse instead of wrapping.
  cell: { flexGrow: 1, flexBasis: '16%', textAlign: 'center' },
  beforeValue: { ...textStyles.numberSmall, color: colors.textSecondary },
  deltaCell: { flexGrow: 1, flexBasis: '18.5%', alignItems: 'center' },
  deltaHeading: { ...textStyles.caption, textAlign: 'center' },
  footnote: { ...textStyles.caption, paddingVertical: spacing.md },
});
