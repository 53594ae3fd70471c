import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { DeviceConditions } from '../../dev/preview/previewControls';
import { TEST_TIME } from '../../dev/testing/builders';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { PreviewStorage } from './PreviewStorage';
import { storeInitialData, type InitialData } from './storeInitialData';

/** A path on disk, or the content of a file. The image picker requires an image `mimeType`. */
type ChosenFile = string | { name: string; content: Uint8Array | string; mimeType?: string };

interface SharedFile {
  name: string;
  /** Valid until the test ends. */
  path: string;
  content: Buffer;
}

/** Drives the browser preview and the device that it simulates. */
export class PreviewApp {
  readonly storage: PreviewStorage;
  private readonly conditions: Partial<DeviceConditions> = {
    clockOffsetMs: TEST_TIME - Date.now(),
  };
  private isLaunched = false;

  constructor(private readonly page: Page) {
    this.storage = new PreviewStorage(page);
  }

  /** Starts the app on the world list, with `initialData` stored. Call it once per test. */
  async launch(initialData: InitialData = {}): Promise<void> {
    await this.page.exposeFunction('preparePreview', async () => {
      if (!this.isLaunched) {
        await storeInitialData(this.storage, initialData);
        this.isLaunched = true;
      }
      await this.setConditions(this.conditions);
    });
    await this.restart();
  }

  /** Starts the app with `world` stored, then opens its hub. */
  async launchInWorld(world: World, initialData: Omit<InitialData, 'worlds'> = {}): Promise<void> {
    await this.launch({ ...initialData, worlds: [world] });
    await this.openWorld(world.name);
  }

  /** Opens the hub of a world from the world list. */
  async openWorld(worldName: string): Promise<void> {
    const card = this.page.getByRole('button', { name: `Open ${worldName}`, exact: true });
    await card.tap();
    await expect(card).toBeHidden();
  }

  /** Kills the app and starts it again. Storage and the device conditions persist. */
  async restart(): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor({ timeout: 45_000 });
  }

  /** Works before or after `launch`. */
  async setConditions(conditions: Partial<DeviceConditions>): Promise<void> {
    Object.assign(this.conditions, conditions);
    if (this.isLaunched) {
      await this.page.evaluate((changes) => {
        Object.assign(window.previewControls.conditions, changes);
      }, conditions);
    }
  }

  /** Sets the running clock of the app, which starts at `TEST_TIME`. */
  setTime(time: number): Promise<void> {
    return this.setConditions({ clockOffsetMs: time - Date.now() });
  }

  /** Taps `button` and answers the image or document picker that it opens. */
  async chooseFile(button: Locator, file: ChosenFile): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.tap()]);
    await fileChooser.setFiles(
      typeof file === 'string'
        ? file
        : { name: file.name, mimeType: file.mimeType ?? '', buffer: Buffer.from(file.content) },
    );
  }

  /** Taps `button` and returns the file that the app then shares or saves to a directory. */
  async captureSharedFile(button: Locator): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.tap()]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, content: await readFile(path) };
  }

  getSystemSettingsOpenCount(): Promise<number> {
    return this.page.evaluate(() => window.previewControls.systemSettingsOpenCount);
  }
}
