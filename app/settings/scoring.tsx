import type { ReactElement } from 'react';

import { COMPONENT_NAMES, SWING_TYPES } from '@/src/analysis/types';
import { ComponentCurvePanel } from '@/src/components/settings/ComponentCurvePanel';
import { ScoreWeightsPanel } from '@/src/components/settings/ScoreWeightsPanel';
import { ScoringRulesPanel } from '@/src/components/settings/ScoringRulesPanel';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { SectionLabel } from '@/src/components/ui/SectionLabel';

export default function ScoringScreen(): ReactElement {
  return (
    <SettingsPage title="How scoring works" testID="scoring-screen">
      <ScoringRulesPanel />
      <SectionLabel>What makes up a score</SectionLabel>
      {SWING_TYPES.map((swingType) => (
        <ScoreWeightsPanel key={swingType} swingType={swingType} />
      ))}
      <SectionLabel>The standard for each part</SectionLabel>
      {COMPONENT_NAMES.map((component) => (
        <ComponentCurvePanel key={component} component={component} />
      ))}
    </SettingsPage>
  );
}
