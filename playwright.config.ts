import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

const PORT = 4173;
const VITE_CONFIG = '--config dev/browser/vite.config.mts';

/** Set APP_URL to test a running `npm run dev` in place of a fresh build. */
const runningApp = process.env.APP_URL;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningApp ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: runningApp
    ? undefined
    : {
        command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 300_000,
      },
});
