import { chromium } from '@playwright/test';
import path from 'node:path';
import {
  ADAPTIVE_VIEW_SIZE,
  DAWN_PALETTE,
  drawAdaptiveBackground,
  drawAdaptiveForeground,
  drawGlyph,
  drawIcon,
  drawSplashImage,
  NIGHT_PALETTE,
} from './artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

const ASSETS = [
  { name: 'icon', svg: drawIcon(DAWN_PALETTE), sizePx: 1024 },
  { name: 'icon-dark', svg: drawIcon(NIGHT_PALETTE), sizePx: 1024 },
  { name: 'adaptive-background', svg: drawAdaptiveBackground(), sizePx: 432 },
  { name: 'adaptive-foreground', svg: drawAdaptiveForeground(), sizePx: 432 },
  { name: 'adaptive-monochrome', svg: drawGlyph(ADAPTIVE_VIEW_SIZE), sizePx: 432 },
  { name: 'notification-icon', svg: drawGlyph(76), sizePx: 96 },
  { name: 'splash', svg: drawSplashImage(DAWN_PALETTE), sizePx: 640 },
  { name: 'splash-dark', svg: drawSplashImage(NIGHT_PALETTE), sizePx: 640 },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { name, svg, sizePx } of ASSETS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    // Chromium omits the alpha channel of a fully opaque image, as the App Store requires.
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAssets();
