import { isConfigured, type Config } from '../config.ts';
import type { Store, StoreName } from './store.ts';

/** Only those that the operator has configured. */
export type Stores = Partial<Record<StoreName, Store>>;

/** Each library is slow to load, so call this when a store is first needed. */
export async function connectStores(config: Config): Promise<Stores> {
  const stores: Stores = {};
  if (isConfigured(config, 'appStore')) {
    stores.apple = (await import('./app-store.ts')).connectAppStore(config);
  }
  if (isConfigured(config, 'googlePlay')) {
    stores.google = (await import('./google-play.ts')).connectGooglePlay(config);
  }
  return stores;
}
