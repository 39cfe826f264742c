import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { A_DECISION, PASSWORD } from '../../test/learner.ts';
import { startServer } from '../../test/server.ts';

const { app, call, signUp } = await startServer();

const OWNERS_WORDS = 'quokka marmalade';
const owner = await signUp();
const scored = await owner.start();
await scored.ask(OWNERS_WORDS);
await scored.commit({ diagnosisText: OWNERS_WORDS });
const open = await owner.start();
await open.ask(OWNERS_WORDS);
const ownersData = () => Promise.all([owner.ok('GET', '/me'), scored.read(), open.read()]);
const before = await ownersData();

const { paths } = (await call('GET', '/openapi.json')).body;
const ROUTES = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => {
    const body = operation.requestBody?.content['application/json'].schema;
    const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
    return {
      name: `${method.toUpperCase()} ${path}`,
      ...{ method, path, query },
      isOpen: operation.security?.length === 0,
      shapes: (body?.anyOf ?? body?.oneOf ?? [body]).filter((shape) => shape?.properties),
    };
  }),
);

/** A good value for each field, so that one bad field at a time gets as far in as it can. */
const GOOD = {
  ...A_DECISION,
  draft: A_DECISION,
  password: PASSWORD,
  currentPassword: PASSWORD,
  code: '12345678',
  systemId: 'general',
  testIds: ['fbc'],
  hintId: 'history',
  caseId: 'graham-okafor',
  cursor: '',
  limit: 10,
  message: { data: 'e30=' },
};

function goodValue(name, schema) {
  if (name === 'id') return randomUUID();
  if (name === 'email') return `${randomUUID()}@example.com`;
  const text = 'x'.repeat(schema.minLength ?? 1);
  return GOOD[name] ?? schema.const ?? schema.enum?.[0] ?? (schema.type === 'boolean' || text);
}

const fill = (fields) =>
  Object.fromEntries(fields.map(([name, schema]) => [name, goodValue(name, schema)]));
const goodBody = (shape) => shape && fill(Object.entries(shape.properties));
const goodQuery = ({ query }) => fill(query.map(({ name, schema }) => [name, schema]));

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const BAD_TEXT = ['a\0b, at some length too', 'a\ud800b, at some length too', '', "'; --%_\\"];
const BAD_VALUES = [
  ...[...BAD_TEXT, 'x'.repeat(5000), [BAD_TEXT[0]], { data: BAD_TEXT[0] }, null, -1, true],
  ...['__proto__', 'constructor', ['constructor']],
]
  .map((value) => JSON.stringify(value))
  .concat('1e999', nested(20_000));
const BAD_BODIES = [
  ...['{', 'null', '[]', '"a"', '\0', '{"__proto__":{"a":1}}', nested(30_000)],
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
  Buffer.from(JSON.stringify({ text: 'x'.repeat(10 * 1024 * 1024) })),
];
const BAD_IN_ADDRESS = ['%00', '%ED%A0%80', '%', '..%2F..', '__proto__', '1e99', 'x'.repeat(3000)];

/** Sends one request, which must neither fail on the server's side nor give anything away. */
async function send(route, { token, id, query, payload, type = 'application/json' }) {
  const search = Object.entries({ ...goodQuery(route), ...query }).map((pair) => pair.join('='));
  const url = route.path
    .replace('/cases/{id}', `/cases/${id.case}`)
    .replace('{provider}', id.provider)
    .replace('{id}', id.attempt);
  const { statusCode, body } = await app.inject({
    method: route.method,
    url: `${url}?${search.join('&')}`,
    headers: { 'content-type': type, ...(token && { authorization: `Bearer ${token}` }) },
    payload: payload ?? JSON.stringify(goodBody(route.shapes[0])),
  });
  const sent = `${url} ${JSON.stringify(query)} ${String(payload).slice(0, 200)}`;
  expect(statusCode, sent).toBeLessThan(500);
  if (statusCode >= 400) expect(Object.keys(JSON.parse(body)), sent).toEqual(['code', 'message']);
  for (const secret of [OWNERS_WORDS, owner.email, owner.id, scored.id, open.id]) {
    expect(body, sent).not.toContain(secret);
  }
  expect(body, sent).not.toMatch(/node_modules|\.ts:\d|select .* from|argon2/);
  return statusCode;
}

const idsOf = (attempt) => ({ case: 'graham-okafor', provider: 'google', attempt: attempt.id });

/** Replaces the learner when a request has signed them out, or has closed their attempt. */
let visitor;
async function liveVisitor() {
  const attempt = await visitor?.call('POST', '/cases/graham-okafor/attempts', {});
  if (attempt?.status === 200) return { token: visitor.token, id: idsOf(attempt.body) };
  visitor = await signUp();
  return liveVisitor();
}

function* badRequests(route) {
  for (const bad of BAD_IN_ADDRESS) {
    if (route.path.includes('{')) yield { id: { case: bad, provider: bad, attempt: bad } };
    for (const { name } of route.query) yield { query: { [name]: bad } };
  }
  if (route.method === 'get') return;
  for (const payload of BAD_BODIES) yield { payload };
  for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'nonsense']) {
    yield { type, payload: 'state=%00&code=%ED%A0%80' };
  }
  for (const shape of route.shapes) {
    for (const name of Object.keys(shape.properties)) {
      for (const bad of BAD_VALUES) {
        const template = JSON.stringify({ ...goodBody(shape), [name]: '<bad>' });
        yield { payload: template.replace('"<bad>"', () => bad) };
      }
    }
  }
}

test('only these routes need no session', () => {
  const openRoutes = ROUTES.filter(({ isOpen }) => isOpen).map(({ path }) => path);
  for (const path of openRoutes) {
    expect(path).toMatch(
      /^\/api\/(health|server|auth\/.+|billing\/notifications\/.+|studies\/.+)$/,
    );
  }
  expect(ROUTES.length - openRoutes.length).toBeGreaterThan(20);
});

describe.each(ROUTES)('$name', (route) => {
  test('with no token, or a made-up one', async () => {
    for (const token of [undefined, 'made-up']) {
      const status = await send(route, { token, id: idsOf(open) });
      if (!route.isOpen) expect(status).toBe(401);
    }
  });

  test('with another user’s token', async () => {
    for (const attempt of [open, scored]) {
      const status = await send(route, { ...(await liveVisitor()), id: idsOf(attempt) });
      if (route.path.startsWith('/api/attempts/{id}')) expect(status).toBe(404);
    }
    expect(await ownersData()).toEqual(before);
  });

  test('with malformed input', async () => {
    let caller = await liveVisitor();
    const status = await send(route, caller);
    if (!route.isOpen) expect(status).toBe(200);
    caller = await liveVisitor();
    for (const request of badRequests(route)) {
      if ((await send(route, { ...caller, ...request })) === 200) caller = await liveVisitor();
    }
  });
});
