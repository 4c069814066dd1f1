// Renders the app icon, and the adaptive icon that the splash screen also uses, from the logo.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumPath } from './prerequisites';

const ICON_SIZE = 1024;

const ICONS = [
  { path: 'assets/icon.png', background: '#0A0E17', logoScale: 1 },
  // Android may mask everything outside the central 61% of an adaptive icon.
  { path: 'assets/adaptive-icon.png', background: 'transparent', logoScale: 0.62 },
];

async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { path, background, logoScale } of ICONS) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><div style="display: grid; scale: ${logoScale}">${logoSvg}</div></body>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
