import { z } from 'zod';
import { Timestamp } from './common.ts';
import { DELETE_CONFIRMATION, LIMITS } from './limits.ts';
import { PLAN_IDS } from './plans.ts';

export const User = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: Timestamp,
  disclaimerAcceptedAt: Timestamp.nullable(),
  tier: z.enum(['free', 'standard']),
  reminderOn: z.boolean(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof User>;

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

const Email = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(LIMITS.emailLength, { error: 'That email address is too long.', abort: true })
  .regex(z.regexes.unicodeEmail, 'Enter a valid email address.');

const Password = z
  .string()
  .max(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters.`);

const NewPassword = Password.min(
  LIMITS.passwordMinLength,
  `Use a password of at least ${LIMITS.passwordMinLength} characters.`,
);

export const SignUpBody = z.object({ email: Email, password: NewPassword });
export type SignUpBody = z.input<typeof SignUpBody>;

export const SignInBody = z.object({ email: Email, password: Password });
export type SignInBody = z.input<typeof SignInBody>;

export const ResetRequestBody = z.object({ email: Email });
export type ResetRequestBody = z.input<typeof ResetRequestBody>;

export const ResetBody = z.object({
  email: Email,
  code: z.string().trim().max(20),
  password: NewPassword,
});
export type ResetBody = z.input<typeof ResetBody>;

export const PasswordChangeBody = z.object({ currentPassword: Password, password: NewPassword });
export type PasswordChangeBody = z.input<typeof PasswordChangeBody>;

export const PreferencesBody = z.object({ reminderOn: z.boolean() });
export type PreferencesBody = z.input<typeof PreferencesBody>;

export const DeleteAccountBody = z.object({
  confirm: z.literal(DELETE_CONFIRMATION, `Type ${DELETE_CONFIRMATION} to confirm.`),
});

export const Provider = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof Provider>;

/** An OAuth authorisation request with PKCE, in OAuth's own names. */
export const ProviderStartQuery = z.object({
  redirect_uri: z.string().max(500),
  state: z.string().min(1).max(200),
  code_challenge: z.base64url().length(43),
});
export type ProviderStartQuery = z.input<typeof ProviderStartQuery>;

export const ProviderCallback = z.object({
  state: z.string(),
  code: z.string().optional(),
  error: z.string().optional(),
});
export type ProviderCallback = z.input<typeof ProviderCallback>;

export const ProviderCodeBody = z.object({ code: z.string(), codeVerifier: z.string() });
export type ProviderCodeBody = z.input<typeof ProviderCodeBody>;

export const PurchaseBody = z.discriminatedUnion('store', [
  z.object({ store: z.literal('sandbox'), planId: z.enum(PLAN_IDS) }),
  z.object({ store: z.enum(['apple', 'google']), purchaseToken: z.string().min(1).max(20_000) }),
]);
export type PurchaseBody = z.input<typeof PurchaseBody>;

/** What the app must know of a server before anyone signs in. */
export const ServerInfo = z.object({
  providers: z.array(Provider),
  sandboxPurchases: z.boolean(),
  passwordReset: z.boolean(),
  /** Whether questions and plans are sent to an outside language model. */
  languageModel: z.boolean(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;
