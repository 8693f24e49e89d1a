import type { ReactElement } from 'react';

import { NewerSessionsCard } from '@/src/components/recovery/NewerSessionsCard';
import { RecoverableVideoCard } from '@/src/components/recovery/RecoverableVideoCard';
import { useRecoverableSessions } from '@/src/hooks/use-sessions';

/** Shows only the first recoverable session. The Library lists all of them. */
export function UnreadableSessionCards(): ReactElement {
  const recoverableSession = useRecoverableSessions().at(0);
  return (
    <>
      <NewerSessionsCard />
      {recoverableSession && <RecoverableVideoCard session={recoverableSession} />}
    </>
  );
}
