import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { App } from './support/app.ts';
import { BEDSIDE } from './support/environment.ts';
import { PASSWORD } from './support/learner.ts';
import { expect, test } from './support/test.ts';
import { QUESTIONS, STRONG, ULCER } from './support/ulcer.ts';

const APP = join(import.meta.dirname, '../app');
const PORT = Number(process.env.E2E_PORT ?? 4310) + 1;
const COLLECTOR_PORT = PORT + 1;
const DSN = `http://public@127.0.0.1:${COLLECTOR_PORT}/1`;

/** Puts the secrets wherever Sentry looks by default. */
function failCarelessly(secrets: string[]): void {
  console.error(...secrets);
  history.replaceState(history.state, '', `?code=${secrets.at(-1)}`);
  void Promise.reject(Object.fromEntries(secrets.map((secret) => [secret, secret])));
  // Afterwards, since Sentry ignores a rejection that comes straight after an error.
  addEventListener('unhandledrejection', () => {
    throw new RangeError(secrets.join('\nat '), { cause: new Error(secrets.join()) });
  });
}

test('without a DSN, Sentry is never loaded', async ({ app, page }) => {
  await page.goto('/');
  await app.expectScreen('Bedside');
  expect(await page.evaluate(() => '__SENTRY__' in globalThis)).toBe(false);
});

test.describe('with a DSN', () => {
  const reports: string[] = [];
  const collector = createServer(async (request, response) => {
    reports.push(JSON.stringify([request.url, request.headers]) + (await text(request)));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  let stop: (() => Promise<void>) | undefined;

  test.use({ baseURL: `http://127.0.0.1:${PORT}` });

  // The DSN is fixed at build time, so this needs a build and a server of its own.
  test.beforeAll(async () => {
    test.setTimeout(600_000);
    const folder = mkdtempSync(join(tmpdir(), 'bedside-crashes-'));
    // Metro's cache holds on to a setting, so each DSN has its own.
    const cache = join(tmpdir(), `bedside-metro-${COLLECTOR_PORT}`);
    mkdirSync(cache, { recursive: true });
    const env = { PATH: process.env.PATH, EXPO_PUBLIC_SENTRY_DSN: DSN };
    const web = join(folder, 'web');
    await promisify(execFile)(
      'npx',
      ['expo', 'export', '--platform', 'web', '--max-workers', '2', '--output-dir', web],
      { cwd: APP, env: { ...env, TMPDIR: cache, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    const server = spawn(process.execPath, [BEDSIDE, 'serve'], {
      env: { ...env, PORT: String(PORT), DATA_DIR: join(folder, 'data'), WEB_DIR: web },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const exited = once(server, 'exit');
    stop = async () => {
      server.kill();
      await exited;
      collector.close();
      rmSync(folder, { recursive: true });
    };
    collector.listen(COLLECTOR_PORT, '127.0.0.1');
    expect(String(await Promise.race([once(server.stdout, 'data'), exited]))).toContain('ready');
  });
  test.afterAll(() => stop?.());

  test('reports arrive, and hold nothing that the learner wrote or read', async ({
    page,
    subscriber,
  }) => {
    // Not the `app` fixture, which fails a test on any uncaught error.
    const app = new App(page);
    const attemptId = await subscriber.play(ULCER.id);
    await page.goto('/');
    await app.signIn(subscriber.user.email);
    await app.search('nearly fainted');
    await app.card(ULCER.title).click();
    await app.button(/^Resume/).click();
    const reply = await app.ask(QUESTIONS.stools);
    await app.button('Next: Investigations').click();
    await app.order('Full blood count');
    await app.button('Next: Decision').click();
    await app.field('Management plan').fill(STRONG.decision.plan);
    await app.field('Primary diagnosis').fill('peptic ulc');
    await expect(app.group('Suggested diagnoses')).toBeVisible();

    const token = await page.evaluate(() => localStorage.getItem('bedside.token') ?? '');
    const secrets = [
      ...[QUESTIONS.stools, reply, STRONG.decision.plan, 'nearly fainted', 'peptic'],
      ...[subscriber.user.email, PASSWORD, token],
    ];
    // Run as one of the page's own scripts: a browser hides the rejections of any other.
    const body = `(${failCarelessly})(${JSON.stringify(secrets)})`;
    await page.route('/fault.js', (route) =>
      route.fulfill({ body, contentType: 'text/javascript' }),
    );
    await page.addScriptTag({ url: '/fault.js' });
    await expect.poll(() => reports.length).toBe(2);

    // A reply of the wrong shape crashes the screen that draws it.
    const json = { ...(await subscriber.attempt(attemptId)), case: null };
    await page.route(`**/api/attempts/${attemptId}`, (route) => route.fulfill({ json }));
    await page.goto(`/attempts/${attemptId}/consultation`);
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    await expect.poll(() => reports.join()).toContain('"type":"TypeError"');

    const sent = reports.join('\n');
    expect(sent).toContain('"type":"RangeError"');
    expect(sent).toMatch(/"lineno":\d+,"colno":\d+/);
    expect(sent).not.toContain('breadcrumbs');
    for (const secret of secrets) {
      expect(sent).not.toContain(secret.slice(0, 20));
      expect(sent).not.toContain(encodeURIComponent(secret));
    }

    await page.unrouteAll();
    await app.button('Try again').click();
    await expect(app.log).toContainText(reply);
  });
});
