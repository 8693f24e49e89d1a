import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/src/components/ui/SegmentedControl';

import type { TransportStore } from './transport';

interface SpeedControlProps {
  playback: TransportStore;
  rates: readonly number[];
}

export function SpeedControl({ playback, rates }: SpeedControlProps): ReactElement {
  const rate = useStore(playback, (state) => state.rate);
  return (
    <SegmentedControl
      accessibilityLabel="Playback speed"
      options={rates.map((value) => ({ value, label: `${value}×` }))}
      value={rate}
      onChange={playback.getState().setRate}
    />
  );
}
