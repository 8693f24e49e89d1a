import type { ReactElement } from 'react';

import { useCurrentSession } from '@/src/components/session/session-context';
import { SwingList } from '@/src/components/strokes/SwingList';

export default function StrokesRoute(): ReactElement {
  const session = useCurrentSession();
  return <SwingList session={session} />;
}
