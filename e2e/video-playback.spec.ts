import { expect, test, type Page } from '@playwright/test';

import { importSampleClip, launchApp, openStrokesTab } from './app-actions';

const THIRD_PEAK_SECONDS = 12.4;

function getVideoSeconds(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importSampleClip(page);
  await openStrokesTab(page);
  await page.getByTestId('swing-card-3').click();
  await expect(page.getByTestId('skeleton-overlay')).toBeVisible();
});

test('seeks the video to the peak of the pressed swing', async ({ page }) => {
  await expect.poll(() => getVideoSeconds(page)).toBeCloseTo(THIRD_PEAK_SECONDS, 1);
});

test('gives the skeleton the bounds and the frame size of the video', async ({ page }) => {
  const video = page.locator('video');
  const overlay = page.getByTestId('skeleton-overlay').locator('svg');

  const frameSize = await video.evaluate(
    (element: HTMLVideoElement) => `${element.videoWidth} ${element.videoHeight}`,
  );

  await expect(overlay).toHaveAttribute('viewBox', `0 0 ${frameSize}`);
  expect(await overlay.boundingBox()).toEqual(await video.boundingBox());
});

test('replays after a drag to the end', async ({ page }) => {
  const bounds = (await page.getByTestId('scrubber').boundingBox())!;
  await page.getByTestId('scrubber').hover();
  await page.mouse.down();
  await page.mouse.move(bounds.x + bounds.width - 1, bounds.y + bounds.height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:20.0');

  await page.getByTestId('play-button').click();

  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:0[1-9]/);
});
