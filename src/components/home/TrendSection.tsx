import { useMemo, type ReactElement } from 'react';

import { FilmingTipsPanel } from '@/src/components/capture/FilmingTipsPanel';
import { TrendChart } from '@/src/components/charts/TrendChart';
import { IconRow } from '@/src/components/ui/IconRow';
import { Panel } from '@/src/components/ui/Panel';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';

import { selectTrendPoints } from './trend-points';

export function TrendSection({ sessions }: { sessions: readonly Session[] }): ReactElement | null {
  const points = useMemo(() => selectTrendPoints(sessions), [sessions]);
  if (points.length > 0) return <TrendChart points={points} />;

  const isAwaitingRegrade = sessions.some(({ medianScore }) => medianScore !== null);
  if (isAwaitingRegrade) return null;

  return (
    <>
      <Panel color={colors.trend}>
        <IconRow
          icon="trending-up"
          color={colors.trend}
          title="No trend yet"
          description="It starts with your first graded swing."
        />
      </Panel>
      <SectionLabel>Filming tips</SectionLabel>
      <FilmingTipsPanel />
    </>
  );
}
