import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ComponentName } from '@/src/analysis/types';
import { COMPONENT_BADGES } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { describeScore, formatScore } from '@/src/format/numbers';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

interface CoachingCardProps {
  component: ComponentName;
  median: number | null;
  text: string;
  /** A `#RRGGBB` colour that tints the card. */
  color: string;
  /** Displayed below `text`. */
  children: ReactNode;
}

export function CoachingCard({ component, median, text, color, children }: CoachingCardProps): ReactElement {
  const label = COMPONENT_LABELS[component];
  return (
    <Panel color={color} style={styles.panel} testID="coaching-card">
      <View accessible accessibilityLabel={describeScore(label, median)} style={styles.header}>
        <IconBadge {...COMPONENT_BADGES[component]} size={48} shape="square" />
        <View style={styles.score}>
          <View style={styles.titleRow}>
            <Text style={styles.title}>{label}</Text>
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberMedium}>
              {formatScore(median)}
              <Text style={textStyles.caption}> / 100</Text>
            </Text>
          </View>
          <ProgressBar fraction={(median ?? 0) / 100} color={color} height={4} />
        </View>
      </View>
      <Text style={textStyles.body}>{text}</Text>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  score: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { ...textStyles.cardTitle, flex: 1 },
});
