/** Draws the PNG files in `assets/` from the logo. Run with `npx tsx scripts/generateIcons.ts`. */
import { chromium } from '@playwright/test';

import { lightColors } from '../src/theme/colors';

interface Icon {
  sizePx: number;
  /** The side of the square that is drawn around the centre of the 64-unit logo. */
  viewBoxSize: number;
  content: string;
}

const WHITE = lightColors.onPrimary;

function drawLogo(cableColor: string, nodeColor: string): string {
  return `
    <path d="M44 17H28a7.5 7.5 0 0 0 0 15h8a7.5 7.5 0 0 1 0 15H20" fill="none"
      stroke="${cableColor}" stroke-width="6" stroke-linecap="round"/>
    <circle cx="45" cy="17" r="6" fill="${nodeColor}"/>
    <circle cx="19" cy="47" r="6" fill="${cableColor}"/>`;
}

const LOGO = drawLogo(lightColors.primary, lightColors.logoNode);

const ICONS: Record<string, Icon> = {
  icon: {
    sizePx: 1024,
    viewBoxSize: 64,
    content: `<rect width="64" height="64" fill="${WHITE}"/>${LOGO}`,
  },
  // Android masks an adaptive icon and a splash image to a circle of about 60% of the side.
  'adaptive-icon': { sizePx: 1024, viewBoxSize: 108, content: LOGO },
  splash: {
    sizePx: 1024,
    viewBoxSize: 96,
    content: `<rect width="64" height="64" rx="16" fill="${WHITE}"/>${LOGO}`,
  },
  'notification-icon': { sizePx: 96, viewBoxSize: 48, content: drawLogo(WHITE, WHITE) },
};

async function generateIcons(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [name, { sizePx, viewBoxSize, content }] of Object.entries(ICONS)) {
    const origin = (64 - viewBoxSize) / 2;
    const viewBox = `${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`;
    await page.setContent(
      `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
