import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { findExampleSwing, type ScoreExtreme } from '@/src/analysis/coaching-examples';
import type { ComponentName, Swing } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { openVideoAt } from '@/src/components/video/open-video';
import { formatScore } from '@/src/format/numbers';
import { COMPONENT_LABELS, getSwingNumber } from '@/src/format/swings';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const CAPTIONS: Record<ScoreExtreme, string> = { highest: 'Your best', lowest: 'Your lowest' };

interface ExampleSwingLinkProps {
  sessionId: string;
  swings: readonly Swing[];
  component: ComponentName;
  extreme: ScoreExtreme;
  /** A `#RRGGBB` colour for the icons. */
  color: string;
}

export function ExampleSwingLink({
  sessionId,
  swings,
  component,
  extreme,
  color,
}: ExampleSwingLinkProps): ReactElement | null {
  const example = findExampleSwing(swings, component, extreme);
  if (!example) return null;

  const { swing, score } = example;
  return (
    <TouchTarget onPress={() => openVideoAt(sessionId, swing.peakMs)} style={styles.link}>
      <IconBadge icon="play" color={color} size={32} />
      <View style={styles.labels}>
        <Text style={textStyles.bodyStrong}>Watch swing {getSwingNumber(swing)}</Text>
        <Text style={textStyles.label}>
          {CAPTIONS[extreme]} · {COMPONENT_LABELS[component]} {formatScore(score)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
