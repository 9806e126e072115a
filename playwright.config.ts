import { defineConfig, type Project } from '@playwright/test';
import which from 'which';
import { getPythonPath, SERVER_DIRECTORY } from './dev/scripts/python';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, VIEWPORTS } from './e2e/support/environment';

const python = `"${getPythonPath()}"`;
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);

const screenshotProjects = Object.entries(VIEWPORTS).map(([device, viewport]): Project => ({
  name: `screenshots-${device}`,
  testMatch: '*.screenshots.ts',
  timeout: 400_000,
  use: { viewport },
}));

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tablet', grepInvert: /@phone-only/, use: { viewport: VIEWPORTS.tablet } },
    { name: 'phone', grep: /@phone/, use: { viewport: VIEWPORTS.phone } },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: `${python} -m dev.main --scratch-database e2e`,
      cwd: SERVER_DIRECTORY,
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), GEOCODER_URL: '', ROUTER_URL: '' },
      url: `${API_URL}/health`,
    },
    {
      command: `${python} -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/browser/dist`,
      url: PREVIEW_URL,
      stderr: 'ignore',
    },
  ],
});
