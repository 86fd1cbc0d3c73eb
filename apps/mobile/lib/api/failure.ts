import { errorBodySchema, type ErrorBody, type ErrorCode } from '@saju/records';
import type { AxiosError } from 'axios';

/** The server's own codes, and: no answer, none in time, or one that is not the API's (a proxy's, a Wi-Fi portal's). */
type ApiFailureCode = ErrorCode | 'offline' | 'timeout' | 'bad_response';

/** What every call rejects with. Unlike axios's error it holds no request, so logging it shows no note or token. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  /** With `rate_limited`. */
  readonly retryAfterSeconds?: number;
  /** With `epoch_mismatch`. */
  readonly epoch?: string;

  constructor(
    readonly code: ApiFailureCode,
    details?: ErrorBody['error'],
  ) {
    super(details?.message ?? code);
    this.retryAfterSeconds = details?.retryAfterSeconds;
    this.epoch = details?.epoch;
  }
}

export function failureOf({ response }: AxiosError): ApiFailure {
  if (!response?.status) return new ApiFailure('offline');
  const refusal = errorBodySchema.safeParse(response.data).data?.error;
  if (refusal) return new ApiFailure(refusal.code, refusal);
  if (response.status === 401) return new ApiFailure('invalid_token');
  return new ApiFailure(response.status === 413 ? 'too_large' : 'bad_response');
}

export const failedWith = (error: unknown, ...codes: ApiFailureCode[]): error is ApiFailure =>
  error instanceof ApiFailure && codes.includes(error.code);

/** No answer, or none in time. */
export const isUnreachable = (error: unknown) => failedWith(error, 'offline', 'timeout');
