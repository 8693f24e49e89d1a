import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

/** Covers bundling on two cores with an empty Metro cache. */
export const LAUNCH_TIMEOUT_MS = 8 * 60_000;
/** Covers BlazePose on a few seconds of video at one frame a second. */
const ANALYSIS_TIMEOUT_MS = 5 * 60_000;

export async function launchApp(page: Page): Promise<void> {
  // Disconnects Fast Refresh, which reloads the page when a source file is saved during a test.
  await page.routeWebSocket('/hot', () => {});
  await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
  await expect(page.getByTestId('import-card')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function importSampleClip(page: Page): Promise<void> {
  await page.getByTestId('import-card').click();
  await page.getByRole('button', { name: 'Sample clip' }).click();
}

export async function importFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  await page.getByTestId('import-card').click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Video from disk' }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(file);
}

export function getSwingCards(page: Page): Locator {
  return page.getByTestId(/^swing-card-\d+$/);
}

/** Waits for the running analysis to open its session. */
export async function waitForSession(page: Page): Promise<void> {
  await expect(page.getByTestId('session-screen')).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
}

export async function openStrokesTab(page: Page): Promise<void> {
  await waitForSession(page);
  await page.getByTestId('session-tab-strokes').click();
  await expect(getSwingCards(page).first()).toBeVisible();
}

/** Returns a set that collects the hostname of each later request. */
export function recordRequestedHostnames(page: Page): Set<string> {
  const hostnames = new Set<string>();
  page.on('request', (request) => {
    // `blob:` and `data:` URLs have an empty hostname.
    const { hostname } = new URL(request.url());
    if (hostname) hostnames.add(hostname);
  });
  return hostnames;
}
