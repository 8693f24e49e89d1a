import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPONENT_NAMES, type SessionSummary } from '@/src/analysis/types';
import { ComponentScoreBar } from '@/src/components/score/ComponentScoreBar';
import { KeyNumberStrip } from '@/src/components/score/KeyNumberStrip';
import { Panel } from '@/src/components/ui/Panel';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

/** The medians of the session's key numbers and component scores. */
export function TypicalSwingSection({ summary }: { summary: SessionSummary }): ReactElement {
  const { keyNumberMedians, componentMedians } = summary;
  const scoredComponents = COMPONENT_NAMES.filter((name) => componentMedians[name] !== null);

  return (
    <>
      <SectionLabel>Your typical swing</SectionLabel>
      <Panel style={styles.panel}>
        <KeyNumberStrip keyNumbers={keyNumberMedians} />
        <View style={styles.components}>
          {scoredComponents.map((name) => (
            <ComponentScoreBar key={name} component={name} score={componentMedians[name]} />
          ))}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  components: {
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
});
