import type { PreviewApp } from './PreviewApp';

export async function openImportScreen(app: PreviewApp): Promise<void> {
  await app.launchAsGuest();
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(app.t('transfer.settings.import'));
}

export async function selectImportFile(
  app: PreviewApp,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('transfer.start.chooseFile')),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
