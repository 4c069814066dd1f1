import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import { getMaxFontScale, textVariants } from '@/components/ui/typography';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 400;
const FRAME_DELAY_MS = 100;
const THEME_TIMEOUT_MS = 3000;
const BACKGROUND_COLORS = { dark: 'rgb(10, 14, 23)', light: 'rgb(244, 246, 250)' };

type PhoneScreen = {
  width: number;
  height: number;
  insets: { top: number; bottom: number; left?: number; right?: number };
};

const PHONE_SCREENS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  /** The part of a small phone that its keyboard leaves visible. */
  keyboard: { width: 320, height: 314, insets: { top: 20, bottom: 0 } },
} satisfies Record<string, PhoneScreen>;
type ScreenName = keyof typeof PHONE_SCREENS;
const DEFAULT_SCREEN_NAMES: ScreenName[] = ['small', 'large'];

// Chromium drops an override when its session ends, so each page keeps one session.
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function emulateScreen(page: Page, screenName: ScreenName) {
  const { width, height, insets } = PHONE_SCREENS[screenName];
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet misses a change of its content during a resize, so a second resize follows.
  await page.setViewportSize({ width, height: height + 1 });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.setViewportSize({ width, height });
}

/** Chromium drops the change event when a render reads the media query first, so this retries. */
async function emulateColorScheme(page: Page, colorScheme: keyof typeof BACKGROUND_COLORS) {
  const selector = `[style*="flex: 1"][style*="background-color: ${BACKGROUND_COLORS[colorScheme]}"]`;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.waitForTimeout(FRAME_DELAY_MS);
    await page.emulateMedia({ colorScheme });
    await page.locator(selector).first().waitFor({ state: 'attached', timeout: THEME_TIMEOUT_MS });
  }).toPass();
}

/** A browser has no system text size, so this style sheet scales each variant as a phone would. */
function createLargeTextCss() {
  return Object.values(textVariants)
    .map(({ fontSize, lineHeight }) => {
      const scale = getMaxFontScale(fontSize);
      return `[style*="font-size: ${fontSize}px"] { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
    })
    .concat(`input, textarea { font-size: ${textVariants.bodyLarge.fontSize * 2}px !important; }`)
    .join('\n');
}

function scrollToTop(element: HTMLElement | SVGElement) {
  element.style.scrollMarginTop = '64px';
  element.scrollIntoView();
}

async function captureVariants(
  page: Page,
  stateName: string,
  screenNames: ScreenName[],
  scrollTarget?: Locator,
) {
  async function saveScreenshot(variantName: string) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await scrollTarget?.evaluate(scrollToTop);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png` });
  }

  for (const screenName of screenNames) {
    await emulateScreen(page, screenName);
    for (const colorScheme of ['dark', 'light'] as const) {
      await emulateColorScheme(page, colorScheme);
      await saveScreenshot(`${screenName}-${colorScheme}`);
    }
  }

  const largeTextStyle = await page.addStyleTag({ content: createLargeTextCss() });
  await emulateScreen(page, 'medium');
  await saveScreenshot('large-text');
  await largeTextStyle.evaluate((element: Element) => element.remove());
}

/** Captures what `page` shows now: on each screen in both themes, and once with 200% text. */
export function captureState(page: Page, stateName: string, screenNames = DEFAULT_SCREEN_NAMES) {
  return captureVariants(page, stateName, screenNames);
}

/** Like `captureState`, but scrolls to `scrollTarget` in each variant, since its offset differs. */
export function captureScrolledState(scrollTarget: Locator, stateName: string) {
  return captureVariants(scrollTarget.page(), stateName, DEFAULT_SCREEN_NAMES, scrollTarget);
}
