import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Provides `app` on the sign-in screen of a fresh install, and fails on any uncaught error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(await AppDriver.launchApp(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
