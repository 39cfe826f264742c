import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { bearerToken } from '../accounts/sessions.ts';
import { BUNDLED_CASES, findCaseFiles } from '../cases/files.ts';
import { Case } from '../cases/schema.ts';
import type { Config } from '../config.ts';
import type { Db } from '../db/database.ts';
import { openDatabase } from '../db/open.ts';
import { notFound, UserError } from '../errors.ts';
import { sha256 } from '../hash.ts';
import { OPEN, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { loadBundledCases } from './bundled.ts';
import { publishCases, withdrawCase, type Published } from './publish.ts';

const Change = z.union([z.object({ publish: z.array(Case) }), z.object({ withdraw: z.string() })]);
export type Change = z.infer<typeof Change>;

export interface ChangeResult {
  published: Published[];
  withdrawn: boolean;
}

async function applyChange(db: Db, change: Change): Promise<ChangeResult> {
  return 'publish' in change
    ? { published: await publishCases(db, change.publish), withdrawn: false }
    : { published: [], withdrawn: await withdrawCase(db, change.withdraw) };
}

const doorFile = ({ DATA_DIR }: Config): string => join(DATA_DIR, 'authoring.json');

/**
 * Only one process may open the embedded database, so a running server takes changes on the
 * author's behalf. It leaves its address and a key where only the data's owner can read them.
 */
export function authoringRoutes(api: Api, { config, db }: Services): void {
  if (config.DATABASE_URL) return;
  const key = randomBytes(32).toString('base64url');
  api.addHook('onListen', async () => {
    const url = `${api.listeningOrigin}/api/authoring`;
    await writeFile(doorFile(config), JSON.stringify({ url, key }), { mode: 0o600 });
  });
  api.addHook('preClose', () => rm(doorFile(config), { force: true }));
  api.post(
    '/authoring',
    {
      config: OPEN,
      bodyLimit: 64 * 1024 * 1024,
      schema: { hide: true, body: Change },
      async onRequest(request) {
        if (sha256(bearerToken(request)) !== sha256(key)) throw notFound('address');
      },
    },
    ({ body }) => applyChange(db, body),
  );
}

async function askRunningServer(config: Config, change: Change): Promise<ChangeResult | undefined> {
  // A killed server leaves its file behind, and another program may have its port by now.
  const response = await readFile(doorFile(config), 'utf8')
    .then((text) => JSON.parse(text) as { url: string; key: string })
    .then(({ url, key }) =>
      fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
        body: JSON.stringify(change),
      }),
    )
    .catch(() => undefined);
  if (!response || response.status === 404) return undefined;
  if (!response.ok) throw new UserError(`The server refused the change: ${await response.text()}`);
  return (await response.json()) as ChangeResult;
}

/** Changes the library, whether or not a server is running on it. */
export async function changeLibrary(config: Config, change: Change): Promise<ChangeResult> {
  const result = config.DATABASE_URL ? undefined : await askRunningServer(config, change);
  if (result) return result;
  const database = await openDatabase(config);
  try {
    // Otherwise the first start would load the bundled cases over this change.
    await database.setUpAlone(() => loadBundledCases(database.db, findCaseFiles([BUNDLED_CASES])));
    return await applyChange(database.db, change);
  } finally {
    await database.close();
  }
}
