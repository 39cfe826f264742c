import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { drawingOf } from './artists.ts';
import { drawStudy, FOOTER_HEIGHT, svgOf } from './draw.ts';
import { FINDINGS } from './findings.ts';
import { PICTURE_KINDS } from './picture.ts';

const picture = (kind, findings = {}) => ({ kind, seed: 1, ageYears: 50, heartRate: 70, findings });

/** Every value that a finding can take. */
function examples(schema) {
  if (schema instanceof z.ZodEnum) return schema.options;
  if (schema instanceof z.ZodNumber) return [schema.maxValue];
  if (schema instanceof z.ZodArray) return [['V5']];
  if (schema instanceof z.ZodBoolean) return [true];
  return Object.entries(schema.shape).reduce(
    (all, [key, field]) =>
      all.flatMap((partial) => examples(field).map((value) => ({ ...partial, [key]: value }))),
    [{}],
  );
}

async function thumbnail(kind, findings) {
  const image = sharp(svgOf(drawingOf(picture(kind, findings))), { density: 14 });
  return image.greyscale().removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

/** Where, from 0 at the viewer's left to 1, two thumbnails plainly differ. */
function changes({ data, info }, other) {
  return [...data.keys()]
    .filter((i) => Math.abs(data[i] - other.data[i]) > 24)
    .map((i) => (i % info.width) / info.width);
}

async function watermarkOf(image) {
  const { height } = await sharp(image).metadata();
  const corner = { left: 0, top: height - FOOTER_HEIGHT, width: 300, height: FOOTER_HEIGHT };
  const pixels = await sharp(image).extract(corner).greyscale().raw().toBuffer();
  return [...pixels].map((level) => Math.abs(level - pixels.at(-1)) > 110);
}

const mismatch = (a, b) => a.filter((inked, i) => inked !== b[i]).length;
const NORMAL_CHOICES = ['sinus', 'normal', 'empty'];

describe('a drawn study', () => {
  it.each(PICTURE_KINDS)('%s looks different for every finding on offer', async (kind) => {
    const normal = await thumbnail(kind, {});
    const offered = Object.entries(FINDINGS[kind].shape)
      .filter(([name]) => name !== 'side')
      .flatMap(([name, field]) => examples(field.unwrap()).map((value) => [name, value]))
      .filter(([, value]) => !NORMAL_CHOICES.includes(value));
    const unseen = await Promise.all(
      offered.map(async ([name, value]) => {
        const { length } = changes(await thumbnail(kind, { [name]: value }), normal);
        return length < 8 ? [{ [name]: value }] : [];
      }),
    );
    expect(unseen.flat()).toEqual([]);
  });

  it.each([
    ['chest-xray', { effusion: { side: 'left', size: 'large' } }],
    ['chest-xray', { pneumothorax: { side: 'left', size: 'large' } }],
    ['ct-chest', { embolus: 'left' }],
    ['ct-kub', { hydronephrosis: 'left' }],
    ['hip-xray', { fracture: { side: 'left', site: 'neck' } }],
    ['ultrasound-renal', { hydronephrosis: 'left' }],
  ])("%s puts the patient's left on the viewer's right", async (kind, findings) => {
    const places = changes(await thumbnail(kind, findings), await thumbnail(kind, {}));
    expect(Math.min(...places)).toBeGreaterThan(0.5);
  });

  it('is the same WebP every time, and differs between patients', async () => {
    const study = picture('ultrasound-aorta');
    const image = await drawStudy(study);
    expect((await sharp(image).metadata()).format).toBe('webp');
    expect(image.equals(await drawStudy(JSON.parse(JSON.stringify(study))))).toBe(true);
    expect(image.equals(await drawStudy({ ...study, seed: 2 }))).toBe(false);
  });

  it('carries the same watermark on every kind, even on a host with no fonts', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'no-fonts-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const fonts = join(folder, 'fonts.conf');
    writeFileSync(fonts, `<fontconfig><cachedir>${folder}</cachedir></fontconfig>`);
    const script = `const { drawStudy } = await import('${new URL('draw.ts', import.meta.url)}');
      process.stdout.write(await drawStudy(${JSON.stringify(picture('ct-kub'))}));`;
    const bare = await watermarkOf(
      execFileSync(process.execPath, ['--import=tsx', '--input-type=module', '-e', script], {
        env: { ...process.env, FONTCONFIG_FILE: fonts },
      }),
    );
    const ink = bare.filter(Boolean).length;
    expect(ink).toBeGreaterThan(1500);
    for (const image of await Promise.all(PICTURE_KINDS.map((kind) => drawStudy(picture(kind))))) {
      // Hinting differs between hosts and moves the edges. Boxes for letters would move it all.
      expect(mismatch(await watermarkOf(image), bare)).toBeLessThan(ink * 0.4);
    }
  });
});
