import type { ReactElement } from 'react';

import { SessionCharts } from '@/src/components/charts/SessionCharts';
import { useCurrentSession } from '@/src/components/session/session-context';

export default function ChartsRoute(): ReactElement {
  const session = useCurrentSession();
  return <SessionCharts session={session} />;
}
