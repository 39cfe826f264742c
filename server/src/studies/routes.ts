import { notFound } from '../errors.ts';
import { IdParams, OPEN, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';

export function studyRoutes(api: Api, { images }: Services): void {
  api.get(
    '/studies/:id',
    { config: OPEN, schema: { params: IdParams } },
    async ({ params }, reply) => {
      const image = await images.get(params.id);
      if (!image) throw notFound('image');
      return reply
        .type('image/webp')
        .header('cache-control', 'max-age=31536000, immutable')
        .send(image);
    },
  );
}
