import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './controls';

/** Drives the entry editor. */
export class EditorPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return getButton(this.page, name);
  }

  getInput(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Opens the editor of a new entry from the hub. */
  async startEntry(typeLabel: string, name: string): Promise<void> {
    await this.getButton('Add entry').tap();
    await this.getButton(typeLabel).tap();
    await this.getInput('Name').fill(name);
  }

  /** Opens the editor of a stored entry from the hub. */
  async editEntry(listLabel: string, name: string): Promise<void> {
    await this.getButton(new RegExp(`^${listLabel}:`)).tap();
    await this.page.getByRole('searchbox').fill(name);
    await this.getButton(new RegExp(`^${name}`))
      .first()
      .tap();
    await this.getButton('Edit').tap();
    await expect(this.getInput('Name')).toHaveValue(name);
  }

  async enterYears(startYear: string, endYear: string): Promise<void> {
    await this.getInput('Start year').fill(startYear);
    await this.getInput('End year').fill(endYear);
  }

  /** Taps the button `addLabel`, then chooses `names` in the picker. */
  async addConnections(addLabel: string, names: string[]): Promise<void> {
    await this.getButton(addLabel).tap();
    for (const name of names) {
      await this.page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).tap();
    }
    await this.getButton('Done').tap();
  }

  async save(): Promise<void> {
    await this.getButton('Save').tap();
    await expect(this.getButton('Save')).toBeHidden();
  }
}
