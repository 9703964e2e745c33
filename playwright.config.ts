import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 360_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Without a GPU, software rendering is faster than an emulated one.
      args: ['--disable-gpu', '--disable-gpu-rasterization'],
    },
  },
  webServer: {
    command: `expo start dev --localhost --port ${PORT}`,
    reuseExistingServer: !process.env.CI,
    url: `http://localhost:${PORT}`,
    timeout: 180_000,
  },
});
