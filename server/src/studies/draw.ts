import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import { drawingOf } from './artists.ts';
import type { Drawing } from './drawing.ts';
import type { Picture } from './picture.ts';
import { seededRandom } from './random.ts';

/**
 * `blur` softens the whole study at a fraction of the cost of an SVG filter.
 * `grain` is the strength of the noise, and the width and height of one fleck of it.
 */
const MEDIA = {
  paper: { ground: '#fffaf7', ink: '#1c1c1c', blur: false, grain: null },
  film: { ground: '#000', ink: '#f2f2f2', blur: 1.6, grain: { strength: 9, across: 2, down: 2 } },
  ultrasound: {
    ground: '#000',
    ink: '#f2f2f2',
    blur: 2.6,
    grain: { strength: 62, across: 7, down: 3 },
  },
};

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);

/** The band under every study that holds the watermark, so that it never hides a finding. */
export const FOOTER_HEIGHT = 64;

export function svgOf({ width, height, medium, body }: Drawing): Buffer {
  const size = `width="${width}" height="${height + FOOTER_HEIGHT}"`;
  const style = 'stroke-linecap="round" stroke-linejoin="round" fill-rule="evenodd"';
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${style}>` +
      `<rect ${size} fill="${MEDIA[medium].ground}"/>` +
      `<svg width="${width}" height="${height}">${body}</svg></svg>`,
  );
}

function lettering(text: string, ink: string, size: number): OverlayOptions['input'] {
  const markup = `<span foreground="${ink}">${text}</span>`;
  return {
    text: { text: markup, font: `Inter Semi-Bold ${size}`, fontfile: FONT_FILE, rgba: true },
  };
}

/** Noise laid over the study. An SVG turbulence filter takes many times as long. */
async function grainOf({ medium }: Drawing, seed: number): Promise<OverlayOptions[]> {
  const { grain } = MEDIA[medium];
  if (!grain) return [];
  const random = seededRandom(seed, 'grain');
  const [width, height] = [90, 180];
  const flecks = new Uint8Array(width * height).map(() => 128 + random(-1, 1) * grain.strength);
  const input = await sharp(flecks, { raw: { width, height, channels: 1 } })
    .resize(width * grain.across, height * grain.down, { fit: 'fill' })
    .png()
    .toBuffer();
  return [{ input, blend: 'overlay', tile: true }];
}

/** Draws a study as WebP. The same picture always gives the same image. */
export async function drawStudy(picture: Picture): Promise<Buffer> {
  const drawing = drawingOf(picture);
  const { ink, blur } = MEDIA[drawing.medium];
  const labels = drawing.labels.map(({ text, x, y }) => ({
    input: lettering(text, ink, 26),
    left: Math.round(x),
    top: Math.round(y),
  }));
  const watermark = { input: lettering('Simulated', ink, 42), left: 28, top: drawing.height + 14 };
  return sharp(svgOf(drawing))
    .blur(blur)
    .composite([...(await grainOf(drawing, picture.seed)), ...labels, watermark])
    .removeAlpha()
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
