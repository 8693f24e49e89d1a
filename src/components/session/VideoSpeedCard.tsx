import type { ReactElement } from 'react';

import { ActionCard } from '@/src/components/ui/ActionCard';
import { formatVideoSpeed, VIDEO_SPEED_NEEDED_LABEL } from '@/src/format/video-speed';

import { useCurrentSession } from './session-context';

/** Shows the speed of the current session's video, or that it is needed. */
export function VideoSpeedCard({ onPress }: { onPress: () => void }): ReactElement {
  const { slowMotionFactor, slowMotionSuspected } = useCurrentSession();
  return (
    <ActionCard
      icon="speedometer"
      title={slowMotionSuspected ? VIDEO_SPEED_NEEDED_LABEL : 'Video speed'}
      description={slowMotionSuspected ? 'This looks like slow motion' : formatVideoSpeed(slowMotionFactor)}
      isHighlighted={slowMotionSuspected}
      onPress={onPress}
    />
  );
}
