import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionFallback } from '@/src/components/session/SessionFallback';
import { ShareCardPreview } from '@/src/components/share/ShareCardPreview';
import { Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useSession } from '@/src/hooks/use-sessions';

export default function ShareCardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession(id);
  return (
    <Screen testID="share-screen">
      <StackHeader title="Share card" />
      {session?.status === 'ready' ? (
        <ShareCardPreview session={session} />
      ) : (
        <SessionFallback sessionId={id} />
      )}
    </Screen>
  );
}
