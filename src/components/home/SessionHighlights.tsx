import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { findLowestComponent } from '@/src/analysis/coaching';
import type { ComponentName } from '@/src/analysis/types';
import { describeScore, formatScore } from '@/src/format/numbers';
import {
  ALL_SWINGS_EXCLUDED_LABEL,
  areAllSwingsExcluded,
  NO_SWINGS_FOUND_LABEL,
} from '@/src/format/session-result';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { VIDEO_SPEED_NEEDED_LABEL } from '@/src/format/video-speed';
import type { Session } from '@/src/storage/session-schema';
import { spacing } from '@/src/theme/layout';
import { componentColors } from '@/src/theme/score-colors';
import { textStyles } from '@/src/theme/typography';

/** At a font scale of 1. Below this width, the parent wraps the highlights below the rings. */
const MIN_WIDTH = 116;

/** The top strength and focus item of `session`, or the reason why it has no score. */
export function SessionHighlights({ session }: { session: Session }): ReactElement {
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;

  if (session.gradedSwingCount === 0) {
    const { title, advice } = explainMissingScore(session);
    return (
      <View style={[styles.explanation, { flexBasis }]}>
        <Text style={textStyles.cardTitle}>{title}</Text>
        <Text style={textStyles.body}>{advice}</Text>
      </View>
    );
  }

  return (
    <View style={[styles.highlights, { flexBasis }]}>
      {selectHighlights(session).map(({ label, component }) => {
        const score = session.componentMedians[component];
        return (
          <View
            key={label}
            accessible
            accessibilityLabel={describeScore(`${label}, ${COMPONENT_LABELS[component]}`, score)}
          >
            <Text style={textStyles.caption}>{label}</Text>
            <Text style={textStyles.cardTitle}>{COMPONENT_LABELS[component]}</Text>
            <Text style={[textStyles.numberSmall, { color: componentColors[component] }]}>
              {formatScore(score)}
              <Text style={textStyles.caption}> / 100</Text>
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function explainMissingScore(session: Session): {
  title: string;
  advice: string;
} {
  if (session.slowMotionSuspected) {
    return {
      title: VIDEO_SPEED_NEEDED_LABEL,
      advice: 'This looks like slow motion. Tap to choose its speed.',
    };
  }
  if (areAllSwingsExcluded(session)) {
    return { title: ALL_SWINGS_EXCLUDED_LABEL, advice: 'You marked them all as “Not a swing”.' };
  }
  return {
    title: session.swingCount === 0 ? NO_SWINGS_FOUND_LABEL : 'Not enough clear tracking',
    advice: 'Film from the side with your whole body in frame.',
  };
}

interface Highlight {
  label: string;
  component: ComponentName;
}

function selectHighlights({ coaching, componentMedians }: Session): Highlight[] {
  const strength = coaching.find(({ kind }) => kind === 'strength');
  const focus = coaching.find(({ kind }) => kind === 'focus');
  const lowestComponent = findLowestComponent(componentMedians);

  const highlights: Highlight[] = [];
  if (strength) highlights.push({ label: 'Top strength', component: strength.component });
  if (focus) highlights.push({ label: 'Focus on', component: focus.component });
  else if (lowestComponent) highlights.push({ label: 'Next step', component: lowestComponent });
  return highlights;
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, gap: spacing.xs },
  highlights: { flexGrow: 1, gap: spacing.lg },
});
