import { Image } from 'expo-image';
import { serverUrl } from './api';

export async function prefetchImages(paths: string[]): Promise<void> {
  if (paths.length > 0) await Image.prefetch(paths.map(serverUrl), 'disk');
}

export async function clearImages(): Promise<void> {
  await Image.clearDiskCache();
}
