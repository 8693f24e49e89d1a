import type { ReactElement } from 'react';

import { SessionOverview } from '@/src/components/overview/SessionOverview';
import { useCurrentSession } from '@/src/components/session/session-context';

export default function OverviewRoute(): ReactElement {
  const session = useCurrentSession();
  return <SessionOverview session={session} />;
}
