import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../chromium';

/** The drawing is a `rect` (the tile) under a `g` (the mark); `css` restyles it. */
interface Icon {
  file: string;
  pixels: number;
  css: string;
  opaque?: boolean;
}

const IOS = 'ios/Thumbshell/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icons: Icon[] = [
  // iOS rounds the corners, and Xcode makes the smaller sizes.
  {
    file: `${IOS}/AppIcon.appiconset/light.png`,
    pixels: 1024,
    css: 'rect { rx: 0 }',
    opaque: true,
  },
  {
    file: `${IOS}/AppIcon.appiconset/dark.png`,
    pixels: 1024,
    css: 'rect { fill: none }',
  },
  {
    file: `${IOS}/AppIcon.appiconset/tinted.png`,
    pixels: 1024,
    css: 'rect { rx: 0; fill: black } g { filter: grayscale(1) }',
    opaque: true,
  },
  ...[2, 3].map(scale => ({
    file: `${IOS}/LaunchIcon.imageset/icon@${scale}x.png`,
    pixels: 96 * scale,
    css: '',
  })),
  // A launcher may mask all but the middle 66 dp circle of the 108 dp layer.
  ...Object.entries(DENSITIES).map(([density, scale]) => ({
    file: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
    pixels: 108 * scale,
    css: 'rect { fill: none } svg { scale: 0.58 }',
  })),
];

async function drawIcons(): Promise<void> {
  const drawing = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { file, pixels, css, opaque } of icons) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(
        `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh } ${css}</style>${drawing}`,
      );
      await page.screenshot({ path: file, omitBackground: !opaque });
      console.log(file);
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
