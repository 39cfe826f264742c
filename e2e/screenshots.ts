// Plays a case against a running server and writes the README's pictures.
// Usage: npx tsx e2e/screenshots.ts [ADDRESS]
import { chromium, type Browser } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { App } from './support/app.ts';
import { chromiumPath, PHONE } from './support/environment.ts';
import { Learner } from './support/learner.ts';
import { tour } from './support/tour.ts';

type Scheme = 'light' | 'dark';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');
const SETTLE_MS = 500;

const PICTURES: { name: string; scheme: Scheme; screens: string[] }[] = [
  { name: 'play', scheme: 'light', screens: ['library', 'consultation', 'hints', 'results'] },
  { name: 'review', scheme: 'light', screens: ['decision', 'scorecard', 'history', 'compare'] },
  { name: 'dark', scheme: 'dark', screens: ['library', 'briefing', 'consultation', 'compare'] },
];

async function capture(
  browser: Browser,
  baseURL: string,
  colorScheme: Scheme,
): Promise<Map<string, Buffer>> {
  const page = await browser.newPage({
    ...PHONE,
    baseURL,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const shots = new Map<string, Buffer>();
  await tour(new App(page), await Learner.signUp(page.request), async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    shots.set(name, await page.screenshot());
  });
  await page.close();
  return shots;
}

/** The screens side by side, each with a phone's rounded corners. */
async function compose(browser: Browser, screens: (Buffer | undefined)[]): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 900 },
    deviceScaleFactor: 1.25,
  });
  const frame = 'width: 390px; border: 1px solid #94a3b880; border-radius: 28px';
  const images = screens.map(
    (shot) => `<img style="${frame}" src="data:image/png;base64,${shot?.toString('base64')}">`,
  );
  await page.setContent(`<main style="display: inline-flex; gap: 24px">${images.join('')}</main>`);
  const picture = await page.locator('main').screenshot({ omitBackground: true });
  await page.close();
  return picture;
}

const address = process.argv[2] ?? 'http://127.0.0.1:3000';
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  const shots = {
    light: await capture(browser, address, 'light'),
    dark: await capture(browser, address, 'dark'),
  };
  await mkdir(FOLDER, { recursive: true });
  for (const { name, scheme, screens } of PICTURES) {
    const picture = await compose(
      browser,
      screens.map((screen) => shots[scheme].get(screen)),
    );
    await sharp(picture)
      .webp({ quality: 85 })
      .toFile(join(FOLDER, `${name}.webp`));
  }
} finally {
  await browser.close();
}
