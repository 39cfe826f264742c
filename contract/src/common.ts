import { z } from 'zod';

export const ApiError = z.object({ code: z.string(), message: z.string() });
export type ApiError = z.infer<typeof ApiError>;

export const Timestamp = z.string().meta({ format: 'date-time' });

/** Made by the app, so that a write can be repeated safely. */
export const RequestId = z.guid('The id must be a UUID.').toLowerCase();

export const Named = z.object({ id: z.string(), name: z.string() });
export type Named = z.infer<typeof Named>;

export const Labelled = z.object({ id: z.string(), label: z.string() });
export type Labelled = z.infer<typeof Labelled>;

export const Done = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof Done>;
