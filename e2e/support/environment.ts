import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

/** The built `bedside` command. */
export const BEDSIDE = join(ROOT, 'server/dist/main.js');

export const CASES = join(ROOT, 'content/cases');

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

/** Undefined leaves Playwright to use the Chromium that it installed itself. */
export function chromiumPath(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    );
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}
