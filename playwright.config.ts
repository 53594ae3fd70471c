import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import { DEVICE_PROFILES, type DisplayOptions } from './e2e/support/display';
import { findChromium } from './e2e/support/findChromium';

const PREVIEW_HOST = '127.0.0.1';
const previewAddress = `${PREVIEW_HOST}:${process.env.PREVIEW_PORT ?? 4173}`;

type PreviewProject = Project<PlaywrightTestOptions & DisplayOptions>;

function createGalleryProject(name: string, use: PreviewProject['use']): PreviewProject {
  return { name: `gallery-${name}`, testMatch: '*.gallery.ts', timeout: 180_000, use };
}

export default defineConfig<DisplayOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${previewAddress}`,
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        // The equivalent of airplane mode: only the preview server is reachable.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${PREVIEW_HOST}`,
        '--no-proxy-server',
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testMatch: '*.spec.ts',
      use: { ...DEVICE_PROFILES.phone, deviceScaleFactor: 1 },
    },
    ...Object.entries(DEVICE_PROFILES).flatMap(([name, profile]) => [
      createGalleryProject(`${name}-light`, { ...profile, colorScheme: 'light' }),
      createGalleryProject(`${name}-dark`, { ...profile, colorScheme: 'dark' }),
    ]),
    createGalleryProject('large-text', { ...DEVICE_PROFILES.phone, fontScale: 2 }),
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://${previewAddress} --no-clipboard --no-compression --no-request-logging`,
    url: `http://${previewAddress}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
