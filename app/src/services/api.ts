import { LIMITS } from '@bedside/contract/limits';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { serverOrigin } from './apiAddress';
import { toFailure } from './failure';

export interface ApiListener {
  getToken(): string | null;
  onSignedOut(): void;
  onReachable(reachable: boolean): void;
}

const client = axios.create({
  baseURL: `${serverOrigin}/api`,
  timeout: LIMITS.requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});

/** Lets the stores supply the token and hear of failures, without this layer importing them. */
export function connectApi(listener: ApiListener): void {
  const bearer = (): string => `Bearer ${listener.getToken()}`;
  client.interceptors.request.use((config) => {
    if (listener.getToken()) config.headers.Authorization ??= bearer();
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      listener.onReachable(true);
      return response;
    },
    (error: AxiosError) => {
      const { kind } = toFailure(error);
      if (kind === 'offline') listener.onReachable(false);
      // A late refusal of an earlier session's token must not end this one.
      if (kind === 'signedOut' && error.config?.headers.Authorization === bearer()) {
        listener.onSignedOut();
      }
      throw error;
    },
  );
}

interface CallOptions extends Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'> {
  /** For a session that the app has not begun yet, or has just ended. */
  token?: string;
}

/** Rejects only with an `ApiFailure`, which holds neither the request's body nor its token. */
export async function call<Reply>(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  url: string,
  { token, ...options }: CallOptions = {},
): Promise<Reply> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    return (await client.request<Reply>({ method, url, headers, ...options })).data;
  } catch (error) {
    throw toFailure(error);
  }
}

export function serverUrl(path: string): string {
  return `${serverOrigin}${path}`;
}
