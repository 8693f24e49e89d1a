import { expect, test } from '@playwright/test';

import { LAUNCH_TIMEOUT_MS } from './app-actions';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

test.beforeEach(async ({ page }) => {
  await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
  await page.frameLocator('iframe').getByTestId('import-card').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
});

test('renders the app at the size of a phone in a desktop window', async ({ page }) => {
  const bounds = await page.frameLocator('iframe').getByTestId('home-screen').boundingBox();

  expect(bounds).toMatchObject({ width: 390, height: 844 });
});

test('restores the route after a reload in a desktop window', async ({ page }) => {
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'Settings' }).click();
  await page.waitForURL('/settings');

  await page.reload();

  await expect(frame.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
