import { loadContent } from '@portico/content';

import { expect, test } from '../support/fixtures';

test('a reflection on the Spanish daily quote persists across a restart', async ({ app, page }) => {
  await app.launchApp();
  await app.getControl('radio', 'Español').click();
  for (const label of ['Continuar', 'Omitir', 'Ahora no', 'Continuar sin cuenta']) {
    await app.pressButton(label);
  }
  const quoteText = await page.getByTestId('daily-quote').innerText();
  expect(loadContent('es').quotes.map((quote) => quote.text)).toContain(quoteText);

  await app.pressButton('Reflexionar');
  await app.enterText('Tu entrada', 'Hoy escucharé antes de responder.');
  await app.pressButton('Guardar');
  await expect(page.getByText('Escrita hoy')).toBeVisible();
  await app.launchApp();
  await app.openTab('Diario');

  await expect(app.getControl('button', /Hoy escucharé antes de responder/)).toContainText(
    quoteText,
  );
});
