import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { scalePageText, type DisplayOptions } from './display';
import { PreviewApp } from './PreviewApp';
import { Touchscreen } from './Touchscreen';

interface Fixtures {
  app: PreviewApp;
  touch: Touchscreen;
  /** Writes `screenshots/<project>/<name>.png` and checks accessibility and target sizes. */
  captureScreen: (name: string) => Promise<void>;
  cdpSession: CDPSession;
}

export { expect };

/** Every test fails on an uncaught page error and on a request to another origin. */
export const test = baseTest.extend<Fixtures & DisplayOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  page: async ({ page, baseURL }, provide, testInfo) => {
    const localPrefixes = [`${baseURL}/`, 'blob:', 'data:'];
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (!localPrefixes.some((prefix) => request.url().startsWith(prefix))) {
        externalUrls.push(request.url());
      }
    });
    page.on('console', (message) => {
      if (message.type() === 'error') {
        consoleErrors.push(message.text());
      }
    });

    await provide(page);

    if (consoleErrors.length > 0) {
      await testInfo.attach('logged errors', { body: consoleErrors.join('\n') });
    }
    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(externalUrls, 'requests to another origin').toEqual([]);
  },

  cdpSession: async ({ context, page }, provide) => {
    await provide(await context.newCDPSession(page));
  },

  app: async ({ page, cdpSession, safeAreaInsets, fontScale }, provide) => {
    const app = new PreviewApp(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) {
      await app.setConditions({ fontScale });
      await page.addInitScript(scalePageText, fontScale);
    }
    await provide(app);
  },

  touch: async ({ page, cdpSession }, provide) => {
    await provide(new Touchscreen(page, cdpSession));
  },

  captureScreen: async ({ page }, provide, { project }) => {
    await provide((name) => captureScreen(page, `screenshots/${project.name}/${name}.png`));
  },
});
