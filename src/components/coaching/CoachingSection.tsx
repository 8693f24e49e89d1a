import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FOCUS_THRESHOLD, STRENGTH_THRESHOLD, type Advice } from '@/src/analysis/coaching';
import { selectDrill } from '@/src/analysis/coaching-drills';
import type { Swing } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { CoachingCard } from './CoachingCard';
import { DrillPanel } from './DrillPanel';
import { ExampleSwingLink } from './ExampleSwingLink';

const SECTIONS = {
  strength: {
    title: 'Strengths',
    caption: `You scored ${STRENGTH_THRESHOLD} or more here. Keep it up.`,
    icon: 'checkmark-circle',
    color: colors.success,
  },
  focus: {
    title: 'Focus on',
    caption: `You scored under ${FOCUS_THRESHOLD} here. Work on one thing at a time.`,
    icon: 'locate',
    color: colors.warning,
  },
  'next-step': {
    title: 'Next step',
    caption: `Nothing scored under ${FOCUS_THRESHOLD}. Build on this next.`,
    icon: 'arrow-forward-circle',
    color: colors.warning,
  },
} as const;

interface CoachingSectionProps {
  kind: keyof typeof SECTIONS;
  items: readonly Advice[];
  session: Session;
  swings: readonly Swing[];
}

export function CoachingSection({ kind, items, session, swings }: CoachingSectionProps): ReactElement {
  const { title, caption, icon, color } = SECTIONS[kind];
  const medians = session.componentMedians;
  const isStrength = kind === 'strength';
  return (
    <View style={styles.section} testID={`coaching-${kind}`}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={16} color={color} />
          <Text role="heading" style={[textStyles.sectionLabel, { color }]}>
            {title}
          </Text>
        </View>
        <Text style={textStyles.body}>{caption}</Text>
      </View>
      {items.map(({ component, text }) => (
        <CoachingCard
          key={component}
          component={component}
          median={medians[component]}
          text={text}
          color={color}
        >
          {!isStrength && <DrillPanel drill={selectDrill(component, medians)} color={color} />}
          <ExampleSwingLink
            sessionId={session.id}
            swings={swings}
            component={component}
            extreme={isStrength ? 'highest' : 'lowest'}
            color={color}
          />
        </CoachingCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.md },
  header: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
