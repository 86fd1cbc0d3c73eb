/** Every error the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  /** Also for a code that was used, or never asked for. */
  code_expired: 400,
  /** Five wrong tries spent this code: ask for a new one. */
  too_many_attempts: 400,
  /** Refresh, then try once more. */
  token_expired: 401,
  /** Missing, forged, revoked or unknown. From a refresh it means: sign in again, keeping all local data. */
  invalid_token: 401,
  account_deleted: 401,
  /** The token is not of the account that the request names. */
  account_mismatch: 403,
  not_found: 404,
  /** A backup was restored: store `epoch`, forget the cursor and send everything again, sessions before clients. */
  epoch_mismatch: 409,
  too_large: 413,
  /** Comes with `retryAfterSeconds` and a Retry-After header. */
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The `reason` of a change that a full account has no room for. It may be sent again later. */
export const STORAGE_FULL = 'storage_full';
export const TOO_LARGE = 'record: is too large';
