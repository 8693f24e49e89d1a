import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/src/components/ui/SegmentedControl';

import type { PlaybackStore } from './playback-store';

const RATE_OPTIONS = [0.25, 0.5, 1].map((rate) => ({ value: rate, label: `${rate}×` }));

export function SpeedControl({ playback }: { playback: PlaybackStore }): ReactElement {
  const rate = useStore(playback, (state) => state.rate);
  return (
    <SegmentedControl
      accessibilityLabel="Playback speed"
      options={RATE_OPTIONS}
      value={rate}
      onChange={playback.getState().setRate}
    />
  );
}
