import type { ReactElement } from 'react';

import { SessionCoaching } from '@/src/components/coaching/SessionCoaching';
import { useCurrentSession } from '@/src/components/session/session-context';

export default function CoachingRoute(): ReactElement {
  const session = useCurrentSession();
  return <SessionCoaching session={session} />;
}
