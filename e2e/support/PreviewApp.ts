import path from 'node:path';

import { type Locator, type Page, test } from '@playwright/test';
import type { Language } from '@portico/core';
import { createInstance, type TFunction } from 'i18next';

import { I18N_OPTIONS } from '../../apps/mobile/src/i18n/options';

type Role = Parameters<Page['getByRole']>[0];

// The first request waits for Metro to build the bundle.
const LAUNCH_TIMEOUT_MS = 240_000;
const ANIMATION_DURATION_MS = 600;

/** Drives the app in the browser preview, by roles and localized labels. */
export class PreviewApp {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    const i18n = createInstance();
    void i18n.init({ ...I18N_OPTIONS, lng: language });
    this.t = i18n.t;
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  /** A closed sheet or dialog stays in the page until it has faded out. */
  async waitForModalRemoval(): Promise<void> {
    await this.page.getByTestId('modal-layer').waitFor({ state: 'detached' });
  }

  /** Loads the app. On a loaded page this is a restart, which keeps the stored data. */
  async launchApp(): Promise<void> {
    // Disconnects Fast Refresh, so that a file saved during the run does not reload the page.
    await this.page.routeWebSocket(/.*/, () => undefined);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async launchAsGuest(): Promise<void> {
    await this.launchApp();
    await this.pressButton(this.t('common.continue'));
    await this.pressButton(this.t('onboarding.reminders.skip'));
    await this.pressButton(this.t('common.notNow'));
    await this.pressButton(this.t('onboarding.account.guest'));
    await this.page.getByTestId('daily-quote').waitFor();
  }

  /** Enters `body` in the open journal editor and saves it. */
  async saveEntry(body: string): Promise<void> {
    await this.enterText(this.t('journal.editor.body'), body);
    await this.pressButton(this.t('common.save'));
    await this.getControl('textbox', this.t('journal.editor.body')).waitFor({ state: 'detached' });
  }

  /** Writes screenshots/<variant>/<name>.png. */
  async captureScreenshot(name: string): Promise<void> {
    const variant = test.info().project.name.replace('screenshots-', '');
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({
      path: path.join(__dirname, '../../screenshots', variant, `${name}.png`),
    });
  }
}
