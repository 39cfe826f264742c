import {
  Provider,
  ProviderCallback,
  ProviderCodeBody,
  ProviderStartQuery,
  Session,
} from '@bedside/contract';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { OPEN, type Api } from '../../http/api.ts';
import { clientAddress } from '../../http/client.ts';
import type { Services } from '../../services.ts';
import { exchangeCode } from './exchange.ts';
import { finishFlow, startFlow } from './flow.ts';

const params = z.object({ provider: Provider });

/** Turns Apple's POST into a GET. */
const SEE_OTHER = 303;

export async function providerRoutes(api: Api, services: Services): Promise<void> {
  api.get(
    '/auth/:provider/start',
    { config: OPEN, schema: { params, querystring: ProviderStartQuery } },
    async (request, reply) => {
      await services.limits.signInsByAddress(clientAddress(request));
      return reply.redirect(await startFlow(services, request.params.provider, request.query));
    },
  );

  api.get(
    '/auth/:provider/callback',
    { config: OPEN, schema: { params, querystring: ProviderCallback } },
    async ({ params: { provider }, query }, reply) =>
      reply.redirect(await finishFlow(services, provider, query), SEE_OTHER),
  );

  // In a scope of its own, so that no other route takes a form.
  await api.register(async (forms: Api) => {
    await forms.register(formBody);
    forms.post(
      '/auth/:provider/callback',
      { config: OPEN, schema: { params, body: ProviderCallback } },
      async ({ params: { provider }, body }, reply) =>
        reply.redirect(await finishFlow(services, provider, body), SEE_OTHER),
    );
  });

  api.post(
    '/auth/exchange',
    { config: OPEN, schema: { body: ProviderCodeBody, response: { 200: Session } } },
    ({ body }) => exchangeCode(services, body),
  );
}
