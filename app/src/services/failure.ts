import type { ApiError } from '@bedside/contract';
import { isAxiosError } from 'axios';
import { t } from '../localization';

/** `refused` will be refused again; `timeout` and `unavailable` are worth another try. */
export type FailureKind = 'offline' | 'timeout' | 'signedOut' | 'refused' | 'unavailable';

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly code?: string,
  ) {
    super(message);
    this.name = 'ApiFailure';
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Any error as a failure whose message can be shown to the learner. */
export function toFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (!isAxiosError<Partial<ApiError> | null>(error)) {
    return new ApiFailure('unavailable', t('failure.unknown'));
  }
  if (error.code === 'ETIMEDOUT') return new ApiFailure('timeout', t('failure.timeout'));

  const { status, data } = error.response ?? {};
  // A gateway's own error page carries no code, and means that the server is out of reach.
  if (!status || (GATEWAY_STATUSES.includes(status) && !data?.code)) {
    return new ApiFailure('offline', t('failure.offline'));
  }
  const message = data?.message ?? t('failure.unknown');
  if (status === 401 && data?.code !== 'wrong_credentials') {
    return new ApiFailure('signedOut', message, data?.code);
  }
  return new ApiFailure(
    status === 429 || status >= 500 ? 'unavailable' : 'refused',
    message,
    data?.code,
  );
}
