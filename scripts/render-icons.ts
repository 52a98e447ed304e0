import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

/** An SVG file in assets/source, centred and scaled to a fraction of the image's width. */
interface Layer {
  sourceName: string;
  scale: number;
}

interface IconImage {
  fileName: string;
  sizePx: number;
  layers: Layer[];
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

// An Android launcher may mask everything outside the central 66 dp of the 108 dp layer.
const ADAPTIVE_ICON_SCALE = 0.52;

const SPLASH_MASCOT: Layer = { sourceName: 'mascot', scale: 0.58 };

// Android masks the splash image, which is 200 dp wide, to a circle of 192 dp.
const SPLASH_BACKGROUND_SCALE = 0.8;

const ICON_IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    layers: [
      { sourceName: 'icon-background', scale: 1 },
      { sourceName: 'clock-ticks', scale: 1 },
      { sourceName: 'mascot', scale: 0.84 },
    ],
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    layers: [
      { sourceName: 'clock-ticks', scale: 0.62 },
      { sourceName: 'mascot', scale: ADAPTIVE_ICON_SCALE },
    ],
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    layers: [{ sourceName: 'mascot-silhouette', scale: ADAPTIVE_ICON_SCALE }],
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    layers: [{ sourceName: 'mascot-silhouette', scale: 0.96 }],
  },
  {
    fileName: 'splash-light.png',
    sizePx: 1024,
    layers: [
      { sourceName: 'splash-background-light', scale: SPLASH_BACKGROUND_SCALE },
      SPLASH_MASCOT,
    ],
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    layers: [
      { sourceName: 'splash-background-dark', scale: SPLASH_BACKGROUND_SCALE },
      SPLASH_MASCOT,
    ],
  },
];

function buildLayerHtml({ sourceName, scale }: Layer): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${sourceName}.svg`), 'utf8');
  return `<div style="position: fixed; inset: 0; scale: ${scale}">${svg}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, layers } of ICON_IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(layers.map(buildLayerHtml).join(''));
      // Chromium writes no alpha channel for a fully opaque image, which the App Store requires.
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
      console.log(`Rendered assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
