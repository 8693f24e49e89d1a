import type { ReactElement } from 'react';

import { useCurrentSession } from './session-context';
import { VideoSpeedPreview } from './VideoSpeedPreview';
import { VideoSpeedPrompt } from './VideoSpeedPrompt';

interface VideoSpeedGuardProps {
  routeName: string;
  children: ReactElement;
}

/** Replaces a session tab while slow motion is suspected, because its swings and speeds would be wrong. */
export function VideoSpeedGuard({ routeName, children }: VideoSpeedGuardProps): ReactElement {
  const { slowMotionSuspected } = useCurrentSession();
  if (!slowMotionSuspected) return children;
  return routeName === 'video' ? <VideoSpeedPreview /> : <VideoSpeedPrompt />;
}
