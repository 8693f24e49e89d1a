import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { advanceTime, pressButton } from '@/test/support/render-app';
import { renderLoadedVideo } from '@/test/support/video-actions';

import { listRenderedTestIds } from './rendered-test-ids';

test('playback re-renders only the overlay, the readout and the scrubber', async () => {
  await renderLoadedVideo(SINGLE_SWING_TRACK);
  await pressButton('Play');

  const testIds = await listRenderedTestIds(() => advanceTime(300));

  expect(testIds).toEqual(['elapsed-time', 'frame-readout', 'scrubber', 'skeleton-overlay', 'time-readout']);
});
