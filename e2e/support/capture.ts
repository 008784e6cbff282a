import type { Page } from '@playwright/test';

import type { Phone } from './phone';

interface Variant {
  theme: 'light' | 'dark';
  language: 'en' | 'id';
  width: 360 | 390 | 430;
  fontScale?: number;
}

const HEIGHT_BY_WIDTH = { 360: 640, 390: 844, 430: 932 };
const DEFAULT_VARIANT: Variant = { theme: 'light', language: 'en', width: 390 };
const LARGE_FONT_VARIANT: Variant = { theme: 'dark', language: 'id', width: 360, fontScale: 1.3 };
const LARGE_SCREEN_VARIANT: Variant = { theme: 'light', language: 'id', width: 430 };
const STANDARD_VARIANTS = (['light', 'dark'] as const).flatMap(theme =>
  (['en', 'id'] as const).flatMap(language =>
    ([360, 390] as const).map((width): Variant => ({ theme, language, width })),
  ),
);
const VARIANTS = process.env.QUICK_SCREENSHOTS
  ? [DEFAULT_VARIANT, LARGE_FONT_VARIANT]
  : [...STANDARD_VARIANTS, LARGE_SCREEN_VARIANT, LARGE_FONT_VARIANT];
const LAYOUT_SETTLE_MS = 200;

/** Scales text like the phone's font setting. Icons, initials and tab labels do not scale. */
function scaleFonts(fontScale: number) {
  const selector =
    '[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *, [role="tab"] *, [dir="auto"] *)';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    element.style.zoom = String(fontScale);
  }
}

async function applyVariant(page: Page, { theme, language, width, fontScale = 1 }: Variant) {
  await page.emulateMedia({ colorScheme: theme });
  await page.setViewportSize({ width, height: HEIGHT_BY_WIDTH[width] });
  await page.evaluate(async payload => {
    window.storedTexts.restore();
    (await window.runtime).store.dispatch({ type: 'preferences/languageChanged', payload });
    await document.fonts.ready;
  }, language);
  if (language !== 'en') await page.evaluate(() => window.storedTexts.translate());
  await page.evaluate(scaleFonts, fontScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/** Saves the current screen as `screenshots/<variant>/<name>.png` in every variant. */
export async function capture(phone: Phone, name: string, { isLoading = false } = {}) {
  await phone.page.evaluate(() => (window.isCapturing = true));
  if (!isLoading) await phone.waitUntilLoaded();
  for (const variant of VARIANTS) {
    await applyVariant(phone.page, variant);
    const directory = Object.values(variant).join('-');
    await phone.page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
  await phone.page.evaluate(() => (window.isCapturing = false));
  await applyVariant(phone.page, DEFAULT_VARIANT);
}

/** Scrolls the current screen or sheet by most of its height. */
export async function scrollDown(phone: Phone) {
  await phone.page.mouse.move(195, 560);
  await phone.page.mouse.wheel(0, 600);
}

/**
 * Captures the loading and error states of the screen that `open` leads to, by holding and then
 * failing the requests that match `urlPattern`. It ends on the loaded screen.
 */
export async function captureLoadingAndError(
  phone: Phone,
  name: string,
  urlPattern: RegExp,
  open: () => Promise<void>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await phone.page.route(urlPattern, route => failure.then(() => route.abort()));
  await open();
  await capture(phone, `${name}-loading`, { isLoading: true });
  failRequests();
  await phone.getButton('Retry').first().waitFor();
  await capture(phone, `${name}-error`);
  await phone.page.unroute(urlPattern);
  await phone.tap('Retry');
}
