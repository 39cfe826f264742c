import type {
  Done,
  PasswordChangeBody,
  PreferencesBody,
  ProviderCodeBody,
  PurchaseBody,
  ResetBody,
  ResetRequestBody,
  ServerInfo,
  Session,
  SignInBody,
  SignUpBody,
  User,
} from '@bedside/contract';
import { DELETE_CONFIRMATION } from '@bedside/contract/limits';
import { call } from './api';

const HEALTH_TIMEOUT_MS = 5000;

export const checkHealth = (): Promise<unknown> =>
  call('GET', '/health', { timeout: HEALTH_TIMEOUT_MS });

export const getServerInfo = (): Promise<ServerInfo> => call('GET', '/server');

export const signUp = (data: SignUpBody): Promise<Session> =>
  call('POST', '/auth/sign-up', { data });

export const signIn = (data: SignInBody): Promise<Session> =>
  call('POST', '/auth/sign-in', { data });

export const exchangeProviderCode = (data: ProviderCodeBody): Promise<Session> =>
  call('POST', '/auth/exchange', { data });

export const requestReset = (data: ResetRequestBody): Promise<Done> =>
  call('POST', '/auth/reset-request', { data });

export const resetPassword = (data: ResetBody): Promise<Session> =>
  call('POST', '/auth/reset', { data });

export const changePassword = (data: PasswordChangeBody): Promise<Done> =>
  call('POST', '/me/password', { data });

export const signOut = (token: string): Promise<Done> =>
  call('POST', '/auth/sign-out', { data: {}, token });

export const getUser = (): Promise<User> => call('GET', '/me');

export const savePreferences = (data: PreferencesBody): Promise<User> =>
  call('PATCH', '/me', { data });

export const acceptDisclaimer = (token?: string): Promise<User> =>
  call('POST', '/me/disclaimer', { data: {}, token });

export const deleteAccount = (): Promise<Done> =>
  call('DELETE', '/me', { data: { confirm: DELETE_CONFIRMATION } });

export const recordPurchase = (data: PurchaseBody): Promise<User> =>
  call('POST', '/billing/purchases', { data });
