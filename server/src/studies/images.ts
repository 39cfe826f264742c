import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Db } from '../db/database.ts';
import { drawStudy } from './draw.ts';
import { findStudy, saveImage } from './queries.ts';

const CACHE_BYTES = 16 * 1024 * 1024;

export interface Images {
  /** A registered study's image, drawn first if it never has been. */
  get(studyId: string): Promise<Buffer | undefined>;
  /** Starts on an image that a learner is about to ask for. */
  drawAhead(studyId: string): void;
  close(): Promise<void>;
}

export function createImages(db: Db, log: Logger): Images {
  // Drawing takes a core, and shares Node's four threads with password hashing and file reads.
  const oneAtATime = pLimit(1);
  // The cache also lets a class that asks for one image at once share one drawing.
  const cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (image) => image.length,
    ignoreFetchAbort: true,
    async fetchMethod(id) {
      const study = await findStudy(db, id);
      if (!study || study.image) return study?.image ?? undefined;
      return oneAtATime(async () => {
        const image = await drawStudy(study.picture);
        await saveImage(db, id, image);
        return image;
      });
    },
  });

  return {
    get: (id) => cache.fetch(id),
    drawAhead(id) {
      cache.fetch(id).catch((err: unknown) => log.error({ err }, 'drawing an image failed'));
    },
    close() {
      oneAtATime.clearQueue();
      return oneAtATime(() => {});
    },
  };
}
