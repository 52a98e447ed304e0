import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { DevOptions, FaultName } from '@dev/controls/dev-options';
import type { BillingMode } from '@dev/FakeBilling';
import { SAMPLE_CREDENTIALS } from '@dev/samples/credentials';

import { getSampleStatePath } from './sample-state-path';

/** A Friday afternoon. The app's clock runs on from here. */
const START_TIME = '2027-01-08T16:33:00Z';
const LAUNCH_TIMEOUT_MS = 150_000;

export type LaunchOptions = Partial<Record<keyof DevOptions, string>>;
export type TextPattern = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type InputFiles = Parameters<FileChooser['setFiles']>[0];

function createPrefixPattern(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Operates the browser preview through roles and labels, and through the dev controls. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Restores `sample` from its saved storage state, which is much faster than building it. */
  async launch({ sample, ...options }: LaunchOptions = {}) {
    if (sample) {
      // A running app holds a lock on its database files.
      await this.page.goto('about:blank');
      await this.page.context().setStorageState(getSampleStatePath(sample));
    }
    await this.openUrl('/', options);
  }

  async openUrl(path: string, options: LaunchOptions = {}) {
    await this.page.goto(`${path}?${new URLSearchParams({ now: START_TIME, ...options })}`);
    await this.waitForFirstScreen();
  }

  async reload() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** A string `name` matches the start of the accessible name, since a row's includes its caption. */
  getControl(name: TextPattern, role: Role = 'button'): Locator {
    const pattern = typeof name === 'string' ? createPrefixPattern(name) : name;
    return this.page.getByRole(role, { name: pattern }).first();
  }

  /** Skips the screens that stay mounted behind the current one. */
  getText(text: TextPattern): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true }).first();
  }

  async tap(name: TextPattern, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async openTab(name: string) {
    await this.tap(name, 'tab');
  }

  async selectOption(name: TextPattern) {
    await this.tap(name, 'radio');
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async goBack() {
    await this.tap(/^(Back|Close)$/);
  }

  async closeSheet() {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(sheet).toHaveCount(0);
  }

  /** Waits for the celebration that greets a member with new minutes to appear and end. */
  async waitForCelebration() {
    const title = this.getText('Minutes for you!');
    await title.waitFor();
    await title.waitFor({ state: 'hidden' });
  }

  async enterPin(pin = SAMPLE_CREDENTIALS.pin) {
    for (const digit of pin) {
      await this.tap(new RegExp(`^${digit}$`));
    }
  }

  async unlockParentMode(pin?: string) {
    await this.tap('Parent');
    await this.enterPin(pin);
    await expect(this.getControl(/^Lock$/)).toBeVisible();
  }

  async lockParentMode() {
    await this.tap(/^Lock$/);
    await expect(this.getText('Who’s here?')).toBeVisible();
  }

  async chooseFile(buttonName: string, files: InputFiles) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  /** Returns the path of the file that the button downloads. */
  async downloadFile(buttonName: TextPattern): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(buttonName),
    ]);
    return download.path();
  }

  async advanceClock(minutes: number) {
    await this.page.evaluate((value) => window.pocketThyme.advanceClock(value), minutes);
  }

  async setFault(name: FaultName | null) {
    await this.page.evaluate((value) => window.pocketThyme.setFault(value), name);
  }

  async setBillingMode(mode: BillingMode) {
    await this.page.evaluate((value) => window.pocketThyme.setBillingMode(value), mode);
  }

  async approvePurchase() {
    await this.page.evaluate(() => window.pocketThyme.approvePurchase());
  }

  private async waitForFirstScreen() {
    await this.page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
