import { test as baseTest } from '@playwright/test';
import { selectSupportedLanguage } from '@portico/core';

import { PreviewApp } from './PreviewApp';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, locale }, provideFixture) => {
    await provideFixture(
      new PreviewApp(page, selectSupportedLanguage(locale?.slice(0, 2) ?? null)),
    );
  },
});
