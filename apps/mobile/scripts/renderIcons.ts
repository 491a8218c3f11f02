import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../../../e2e/support/findChromiumPath';
import { MARK_PATH } from '../src/theme/mark';
import { THEMES_BY_ID } from '../src/theme/themes';
import { gradients } from '../src/theme/tokens';

const { light, dark } = THEMES_BY_ID;

// markFraction keeps the mark inside the area that each platform's mask leaves visible.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markFraction: 0.64,
    color: light.colors.onAccent,
    background: `linear-gradient(135deg, ${gradients.quote.join()})`,
  },
  { name: 'adaptive-icon', size: 1024, markFraction: 0.44, color: light.colors.onAccent },
  { name: 'notification-icon', size: 96, markFraction: 0.92, color: light.colors.onAccent },
  { name: 'splash-light', size: 640, markFraction: 0.8, color: light.colors.primaryText },
  { name: 'splash-dark', size: 640, markFraction: 0.8, color: dark.colors.primaryText },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { name, size, markFraction, color, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg viewBox="0 0 48 48" width="${size * markFraction}">
          <path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd" />
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(__dirname, `../assets/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
