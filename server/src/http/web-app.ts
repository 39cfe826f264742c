import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors.ts';

/** Expo names these files after their contents. */
const FINGERPRINTED = /[\\/](_expo|assets)[\\/]/;

/** Serves the web build, and its page for any address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const policy = FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', policy);
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/api\b|\.\w+(\?|$)/.test(request.url);
    if (!isPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
