import { defineConfig } from '@playwright/test';
import { portOffsets, portsAt } from './dev/addresses';
import { chromiumLaunch } from './dev/servers/prerequisites';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/backstage/bundle.ts',
  // One at a time: the tests share the emulators' clock, and some of them move it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${portsAt(portOffsets.test).app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunch(),
  },
});
