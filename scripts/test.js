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
    run('npx vitest run', { env: { TEST_DATABASE_URL: '' } });
  },
  postgres() {
    if (process.env.TEST_DATABASE_URL) run('npx vitest run api.test');
    else console.error('Skipped: set TEST_DATABASE_URL to run the API tests on PostgreSQL too.');
  },
  app: () => run('npx jest', { folder: 'app' }),
  async browser() {
    if (!(await hasChromium())) {
      console.error(
        'Skipped: put Chromium on PATH, or set CHROMIUM_PATH, to run the browser tests.',
      );
      return;
    }
    await buildServer();
    await buildWebApp();
    run('npx playwright test');
  },
  bundles() {
    const platforms = '--platform ios --platform android --no-bytecode';
    run(`npx expo export ${platforms} --output-dir .expo/bundles`, { folder: 'app' });
  },
};

/** Whether the machine has a Chromium, or Playwright can fetch one. */
async function hasChromium() {
  const { tsImport } = await import('tsx/esm/api');
  const { chromiumPath } = await tsImport('../e2e/support/environment.ts', import.meta.url);
  try {
    if (!chromiumPath()) run('npx playwright install --only-shell chromium');
    return true;
  } catch {
    return false;
  }
}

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
