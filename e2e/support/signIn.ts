import { randomUUID } from 'node:crypto';

import type { PreviewApp } from './PreviewApp';
import { API_URL } from './servers';

/** The dev API keeps its data between runs. */
export function createUniqueEmail(name = 'lucia'): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

/** The API sends one code per email per minute, so a second device waits for `Retry-After`. */
async function submitEmail(app: PreviewApp): Promise<void> {
  const responsePromise = app.page.waitForResponse('**/auth/email/request');
  await app.pressButton(app.t('account.signIn.sendCode'));
  const retryAfterSec = await (await responsePromise).headerValue('Retry-After');
  if (retryAfterSec !== null) {
    await app.page.waitForTimeout(Number(retryAfterSec) * 1000);
    await submitEmail(app);
  }
}

/** Submits `email` on the open sign-in screen, and returns the code from the dev inbox. */
export async function requestCode(app: PreviewApp, email: string): Promise<string> {
  await app.enterText(app.t('account.signIn.email'), email);
  await submitEmail(app);
  await app.getControl('textbox', app.t('account.code.label')).waitFor();
  const response = await app.page.request.get(`${API_URL}/dev/inbox`, { params: { email } });
  return ((await response.json()) as { code: string }).code;
}

/** Starts in Settings, and ends when the code is entered. */
export async function submitSignIn(app: PreviewApp, email: string): Promise<void> {
  await app.pressButton(app.t('account.signIn.title'));
  await app.enterText(app.t('account.code.label'), await requestCode(app, email));
}

/** Signs a guest in from a tab, waits for the first sync and returns to that tab. */
export async function signIn(app: PreviewApp, email: string): Promise<void> {
  await app.pressButton(app.t('settings.title'));
  await submitSignIn(app, email);
  await app.page.getByText(app.t('sync.states.synced')).waitFor();
  await app.pressButton(app.t('common.back'));
}
