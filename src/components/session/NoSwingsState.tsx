import type { ReactElement } from 'react';

import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { NO_SWINGS_FOUND_LABEL } from '@/src/format/session-result';

import { useOpenVideoSpeedSheet } from './video-speed-context';
import { VideoSpeedCard } from './VideoSpeedCard';

/** Offers the video speed, because analysis does not flag every slow-motion clip. */
export function NoSwingsState(): ReactElement {
  const openVideoSpeedSheet = useOpenVideoSpeedSheet();
  return (
    <EmptyState
      icon="tennisball"
      title={NO_SWINGS_FOUND_LABEL}
      message="If this clip is slow motion, check its speed. Otherwise, film a few full groundstrokes from the side, with your whole body in frame."
      testID="no-swings"
    >
      <VideoSpeedCard onPress={openVideoSpeedSheet} />
      <CaptureActions />
    </EmptyState>
  );
}
