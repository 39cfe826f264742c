import type { FastifyRequest } from 'fastify';
import { clientAddress } from '../http/client.ts';
import type { Services } from '../services.ts';

type Hook = (request: FastifyRequest) => Promise<void>;

/**
 * Adds the request limits to the hook that finds the user. A signed-in call counts against its
 * account alone, so that classmates behind one address do not share an allowance.
 */
export function limitRequests({ config, limits }: Services, authenticate: Hook): Hook {
  return async (request) => {
    const { open, callsModel, unlimited } = request.routeOptions.config;
    if (unlimited) return;
    if (open) return limits.requestsByAddress(clientAddress(request));
    try {
      await authenticate(request);
    } catch (error) {
      await limits.requestsByAddress(clientAddress(request));
      throw error;
    }
    await limits.requestsByAccount(request.user.id);
    if (callsModel && config.LLM_BASE_URL) await limits.modelCallsByAccount(request.user.id);
  };
}
