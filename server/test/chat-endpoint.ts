import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';

/**
 * A stand-in for an OpenAI-compatible endpoint. Set `behave` to `(data, response) => content`;
 * when it returns nothing, it has answered for itself or never will.
 */
export async function startChatEndpoint() {
  const endpoint = { url: '', requests: [], behave: ({ line }) => line ?? '{"topic":"none"}' };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    endpoint.requests.push(body);
    const content = endpoint.behave(JSON.parse(body.messages.at(-1).content), response);
    if (typeof content !== 'string') return;
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ finish_reason: 'stop', message: { content } }] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  endpoint.url = `http://127.0.0.1:${server.address().port}/v1`;
  return endpoint;
}
