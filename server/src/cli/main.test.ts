import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startServer, temporaryFolder, ULCER_FILE } from '../../test/server.ts';
import { runCommand } from '../../test/command.ts';

const source = readFileSync(ULCER_FILE, 'utf8');

test('topics answers each line with its id', async () => {
  const lines = [
    { id: 'a', question: 'Do you smoke?' },
    { id: 7, question: 'How many a day?', lastQuestion: 'Do you smoke?', lastAnswer: 'Yes.' },
    { id: 'c', question: '' },
  ];
  const input = `\uFEFF${lines.map((line) => JSON.stringify(line)).join('\r\n\r\n')}`;
  const { stdout } = await runCommand(['topics'], { input });
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { id: 'a', topics: ['smoking'] },
    { id: 7, topics: ['smoking'] },
    { id: 'c', topics: [] },
  ]);
  expect(await runCommand(['topics'], { input: '{"question": 3}' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Line 1'),
  });
});

test('try shows the topics touched, a case’s own among them', async () => {
  const file = join(temporaryFolder(), 'draft.yaml');
  const topic = `topics:
  heating:
    name: Heating
    examples: [How is your home heated?, Has the boiler been serviced?, Do you have a gas fire?]
answers:
  heating: We have an old boiler. | It's an old boiler.`;
  writeFileSync(file, source.replace(/^answers:/m, topic));
  const input = 'When was your boiler last serviced?\nDo you drink alcohol?\n';
  const { stdout } = await runCommand(['cases', 'try', file], { input });
  expect(stdout).toContain('We have an old boiler.\n  [topics: heating]');
  expect(stdout).toContain('[key finding 1/9: Drinks very little alcohol]');
});

test('import is all or nothing, and reaches a running server', async () => {
  const server = await startServer();
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  const learner = await server.signUp();
  const title = async () => (await learner.ok('GET', '/cases/graham-okafor')).title;
  const folder = temporaryFolder();
  const [good, bad] = [join(folder, 'a.yaml'), join(folder, 'b.yaml')];
  writeFileSync(good, source.replace(/^title: .*/m, 'title: Giddy at work'));
  writeFileSync(
    bad,
    source.replace('graham-okafor', 'twin').replace('he is prescribed', 'causes ULCERS'),
  );
  const env = server.settings;

  const refused = await runCommand(['cases', 'import', folder], { env });
  expect(refused.status).toBe(1);
  expect(refused.stderr).toMatch(
    /b\.yaml:\d+: findings\.aspirin\.nudge: This hint gives the diagnosis/,
  );
  expect(await title()).toBe('Dizzy and nearly fainted');

  const { stdout } = await runCommand(['cases', 'import', good], { env });
  expect(stdout).toBe('graham-okafor: published as version 2\n');
  expect(await title()).toBe('Giddy at work');
});

test('a bad setting is named', async () => {
  const { status, stderr } = await runCommand(['serve'], { env: { PORT: 'eighty' } });
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/^PORT: /) });
});
