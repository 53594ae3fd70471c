import type { Page } from '@playwright/test';

/** Raw access to the key-value store and the document files of the running preview. */
export class PreviewStorage {
  constructor(private readonly page: Page) {}

  getAllKeys(): Promise<readonly string[]> {
    return this.page.evaluate(() => window.previewControls.keyValueStore.getAllKeys());
  }

  getItem(key: string): Promise<string | null> {
    return this.page.evaluate((key) => window.previewControls.keyValueStore.getItem(key), key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.page.evaluate(
      (item) => window.previewControls.keyValueStore.setItem(item.key, item.value),
      { key, value },
    );
  }

  removeItem(key: string): Promise<void> {
    return this.page.evaluate((key) => window.previewControls.keyValueStore.removeItem(key), key);
  }

  listFilePaths(): Promise<string[]> {
    return this.page.evaluate(() => window.previewControls.documentFiles.listPaths());
  }

  async readFile(path: string): Promise<Buffer> {
    const base64 = await this.page.evaluate(
      (path) => window.previewControls.documentFiles.readBase64(path),
      path,
    );
    return Buffer.from(base64, 'base64');
  }

  writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const uri = `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}`;
    return this.page.evaluate(
      (file) => window.previewControls.documentFiles.copyFromUri(file.uri, file.path),
      { uri, path },
    );
  }

  /** Removes a file, or a directory recursively. */
  removeFile(path: string): Promise<void> {
    return this.page.evaluate((path) => window.previewControls.documentFiles.remove(path), path);
  }
}
