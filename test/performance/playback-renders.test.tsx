import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { advanceTime, pressButton } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { loadVideo, renderImportedClip } from '@/test/support/video-actions';

import { listRenderedTestIds } from './rendered-test-ids';

test('playback re-renders only the overlay, the readout and the scrubber', async () => {
  await renderImportedClip(SINGLE_SWING_TRACK);
  await selectTab('Video');
  await loadVideo(SINGLE_SWING_TRACK.durationMs);
  // The navigator re-renders when the tab's fade ends.
  await advanceTime(500);
  await pressButton('Play');

  const testIds = await listRenderedTestIds(() => advanceTime(300));

  expect(testIds).toEqual(['elapsed-time', 'frame-readout', 'scrubber', 'skeleton-overlay', 'time-readout']);
});
