// Draws the sign-in mark as the app's icons: `npx tsx scripts/icons.ts`.
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../app/assets');

/** Lucide's stethoscope (ISC licence), on its grid of 24. */
const STETHOSCOPE = `<path d="M11 2v2M5 2v2M5 3H4a2 2 0 0 0-2 2v4a6 6 0 0 0 12 0V5a2 2 0 0 0-2-2h-1"/>
  <path d="M8 15a6 6 0 0 0 12 0v-3"/><circle cx="20" cy="10" r="2"/>`;

/** The theme's light `weekly` gradient. */
const GRADIENT = `<linearGradient id="weekly" x1="0" y1="0.3" x2="1" y2="0.7">
  <stop stop-color="#2C7DAD"/><stop offset="0.5" stop-color="#2C8094"/>
  <stop offset="1" stop-color="#1E8477"/></linearGradient>`;

const tile = (radius: number): string =>
  `<rect width="64" height="64" rx="${radius}" fill="url(#weekly)"/>`;

const glyph = (width: number): string =>
  `<g transform="translate(32 32) scale(${width / 24}) translate(-12 -11.5)" fill="none"
    stroke="#FFFFFF" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${STETHOSCOPE}</g>`;

const PICTURES = {
  icon: { pixels: 1024, drawing: tile(0) + glyph(38) },
  // Android may crop an adaptive icon to a circle 61% as wide.
  'adaptive-foreground': { pixels: 432, drawing: glyph(27) },
  'adaptive-background': { pixels: 432, drawing: tile(0) },
  splash: { pixels: 384, drawing: tile(20) + glyph(32) },
  favicon: { pixels: 48, drawing: tile(16) + glyph(44) },
};

for (const [name, { pixels, drawing }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="0 0 64 64">${GRADIENT}${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') picture.removeAlpha();
  await picture
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(ASSETS, `${name}.png`));
}
