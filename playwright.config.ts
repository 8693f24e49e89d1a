import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BASE_URL = 'http://localhost:8931';
const MINUTE_MS = 60_000;
const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const chromiumPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_FILE_NAMES.map((fileName) => path.join(directory, fileName)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test waits for Metro to fill its cache, and pose inference runs on the CPU.
  timeout: 20 * MINUTE_MS,
  expect: { timeout: MINUTE_MS },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: MINUTE_MS,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromiumPath(),
      // BlazePose and Skia need WebGL, which SwiftShader provides without a GPU.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 5 * MINUTE_MS,
  },
});
