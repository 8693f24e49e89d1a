import type { VideoPlayer } from 'expo-video';
import { useMemo, useState } from 'react';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import { findMaxBy } from '@/src/analysis/series/statistics';
import type { Swing } from '@/src/analysis/types';
import { usePlayback } from '@/src/components/video/use-playback';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';

import type { AlignedClip } from './aligned-clip';

export interface SwingSource {
  session: Session;
  samples: SessionSamples;
  /** Contains no excluded swing. */
  swings: readonly Swing[];
}

export interface SwingSelection {
  swings: readonly Swing[];
  selectedSwing: Swing;
  /** The swing with the highest score, or null when none is graded. */
  bestSwing: Swing | null;
  onSelect: (swing: Swing) => void;
}

export interface SwingClip {
  player: VideoPlayer;
  /** Keeps its identity until the selected swing changes. */
  clip: AlignedClip;
  selection: SwingSelection;
}

/** Creates one side's muted player, and selects the best of `swings`, which has at least one element. */
export function useSwingClip({ session, samples, swings }: SwingSource): SwingClip {
  const { videoPath, durationMs, slowMotionFactor } = session;
  const { fileStorage } = useServices();
  const { player, playback } = usePlayback(fileStorage.getUri(videoPath), {
    durationMs,
    samples,
    isMuted: true,
  });

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const bestSwing = findMaxBy(
    swings.filter(({ graded }) => graded),
    ({ score }) => score ?? 0,
  );
  const selectedSwing = swings.find(({ id }) => id === selectedId) ?? bestSwing ?? swings[0];
  const clip = useMemo(
    () => ({ playback, samples, swing: selectedSwing, slowMotionFactor }),
    [playback, samples, selectedSwing, slowMotionFactor],
  );

  return {
    player,
    clip,
    selection: { swings, selectedSwing, bestSwing, onSelect: ({ id }) => setSelectedId(id) },
  };
}
