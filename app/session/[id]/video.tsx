import type { ReactElement } from 'react';

import { useCurrentSession } from '@/src/components/session/session-context';
import { SessionVideo } from '@/src/components/video/SessionVideo';

export default function VideoRoute(): ReactElement {
  const session = useCurrentSession();
  return <SessionVideo key={session.id} session={session} />;
}
