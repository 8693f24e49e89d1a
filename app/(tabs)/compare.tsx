import { useState, type ReactElement } from 'react';

import { CompareContent } from '@/src/components/compare/CompareContent';
import { CompareHeader, type ComparisonMode } from '@/src/components/compare/CompareHeader';
import { LibraryBoundary } from '@/src/components/shell/LibraryBoundary';
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';

export default function CompareScreen(): ReactElement {
  const [mode, setMode] = useState<ComparisonMode>('numbers');
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="compare-screen">
      <CompareHeader mode={mode} onModeChange={setMode} />
      <LibraryBoundary>
        <CompareContent mode={mode} />
      </LibraryBoundary>
    </Screen>
  );
}
