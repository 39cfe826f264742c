// Runs the named stages, or all of them: `npm test -- lint server`.
import { buildServer, buildWebApp, install, run } from './steps.js';

const STAGES = {
  lint() {
    run('npx prettier --check .');
    run('npx eslint .');
    run('npx tsc');
    run('npx tsc -p app');
    run('npx depcruise app/src app/App.tsx server/src contract/src');
  },
  async server() {
    await buildServer();
    run('npx vitest run');
  },
  app: () => run('npx jest', 'app'),
  async browser() {
    await buildServer();
    await buildWebApp();
    run('npx playwright test');
  },
  bundles: () =>
    run(
      'npx expo export --platform ios --platform android --no-bytecode --output-dir ../.cache/bundles',
      'app',
    ),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = names.find((name) => !Object.hasOwn(STAGES, name));
if (unknown) {
  console.error(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(1);
}

await install();
for (const name of names) {
  console.error(`\n== ${name}`);
  await STAGES[name]();
}
