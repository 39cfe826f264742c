import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { notFound } from '../errors.ts';
import { IdParams, OPEN, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { findStudy, saveImage } from './queries.ts';

export function studyRoutes(api: Api, { db }: Services): void {
  // Drawing shares Node's four worker threads with password hashing and file reads.
  const oneAtATime = pLimit(1);
  // The cache also lets a class that asks for one image at once share one drawing.
  const images = new LRUCache<string, Buffer>({
    maxSize: 32 * 1024 * 1024,
    sizeCalculation: (image) => image.length,
    ignoreFetchAbort: true,
    async fetchMethod(id) {
      const study = await findStudy(db, id);
      if (!study || study.image) return study?.image ?? undefined;
      const { drawStudy } = await import('./draw.ts');
      const image = await oneAtATime(drawStudy, study.picture);
      await saveImage(db, id, image);
      return image;
    },
  });

  api.get(
    '/studies/:id',
    { config: OPEN, schema: { params: IdParams } },
    async ({ params }, reply) => {
      const image = await images.fetch(params.id);
      if (!image) throw notFound('image');
      return reply
        .type('image/webp')
        .header('cache-control', 'max-age=31536000, immutable')
        .send(image);
    },
  );
}
