import { Done } from '@bedside/contract';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { providerRoutes } from '../accounts/providers/routes.ts';
import { accountRoutes } from '../accounts/routes.ts';
import { requireSession } from '../accounts/sessions.ts';
import { attemptRoutes } from '../attempts/routes.ts';
import { billingRoutes } from '../billing/routes.ts';
import { hintRoutes } from '../hints/routes.ts';
import { historyRoutes } from '../history/routes.ts';
import { authoringRoutes } from '../library/authoring.ts';
import { libraryRoutes } from '../library/routes.ts';
import { limitRequests } from '../limits/requests.ts';
import type { Services } from '../services.ts';
import { studyRoutes } from '../studies/routes.ts';
import { DONE, OPEN, type Api } from './api.ts';
import { sendError } from './errors.ts';
import { refuseUnstorableText } from './storable.ts';
import { serveWebApp } from './web-app.ts';

const MAX_BODY_BYTES = 64 * 1024;

const ROUTES = [
  accountRoutes,
  providerRoutes,
  billingRoutes,
  libraryRoutes,
  authoringRoutes,
  attemptRoutes,
  hintRoutes,
  historyRoutes,
  studyRoutes,
];

/** Clients send a JSON content type even on calls that take no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );
}

/** A call in flight when the server stops is answered, and then must not keep its connection. */
function hangUpWhenClosing(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bedside', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.route.config?.open ? { ...schema, security: [] } : schema };
    },
  });
}

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
    return503OnClosing: false,
    trustProxy: services.config.TRUST_PROXY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);
  hangUpWhenClosing(app);

  const dsn = services.config.EXPO_PUBLIC_SENTRY_DSN;
  await app.register(helmet, {
    // A school may serve plain HTTP on its own network; the app's styles are inline.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", ...(dsn ? [new URL(dsn).origin] : [])],
      },
    },
    // The sign-in window must still know its opener when it comes back from Apple or Google.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Sessions travel in a header and never in a cookie, so another origin gains nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 7200 });
  await describeApi(app);

  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', limitRequests(services, requireSession(services)));
      api.addHook('preHandler', refuseUnstorableText);
      const config = { ...OPEN, unlimited: true };
      api.get('/health', { config, schema: { response: { 200: Done } } }, async () => {
        await services.db.execute(sql`select 1`);
        return DONE;
      });
      api.get('/openapi.json', { config: OPEN, schema: { hide: true } }, async () => app.swagger());
      for (const addRoutes of ROUTES) await addRoutes(api, services);
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, services.config.WEB_DIR);
  return app;
}
