import { z } from 'zod';
import { CrmError, type CrmErrorKind } from '../CrmError.ts';

const DAILY_LIMIT_PAUSE_SEC = 15 * 60;
const CONCURRENCY_LIMIT_PAUSE_SEC = 20;
const UNAVAILABLE_MESSAGE = 'Salesforce is temporarily unavailable.';
const REAUTH_MESSAGE =
  'Your Salesforce sign-in has expired or was revoked. Connect again.';

const CONNECTION_ERROR_MESSAGES: Record<string, string> = {
  API_DISABLED_FOR_ORG:
    'This Salesforce edition has no API access. Your Salesforce administrator can add it.',
  API_CURRENTLY_DISABLED:
    'Your Salesforce user lacks the “API Enabled” permission. Your Salesforce administrator can grant it.',
  ORG_LOCKED:
    'This Salesforce organization is locked. Your Salesforce administrator can have it unlocked.',
};

// Salesforce's own text for these codes does not say what to do.
const REJECTION_MESSAGES: Record<string, string> = {
  DUPLICATES_DETECTED:
    'Salesforce already has someone with these details, and your company doesn’t allow duplicates. Use the existing contact or lead, or correct the details.',
  INSUFFICIENT_ACCESS_OR_READONLY:
    'Your Salesforce user may not change this record. Its owner or your Salesforce administrator can.',
};

const TRANSIENT_ERROR_CODES = [
  'INSERT_UPDATE_DELETE_NOT_ALLOWED_DURING_MAINTENANCE',
  'INVALID_QUERY_LOCATOR',
  'OPERATION_TOO_LARGE',
  'QUERY_TIMEOUT',
  'SERVER_UNAVAILABLE',
  'UNABLE_TO_LOCK_ROW',
  'UNKNOWN_EXCEPTION',
];

const apiErrorsSchema = z.array(
  z.object({ errorCode: z.string(), message: z.string() }),
);
const tokenErrorSchema = z.object({
  error: z.string(),
  error_description: z.string().default(''),
});

export class SalesforceApiError extends CrmError {
  constructor(
    readonly errorCode: string,
    kind: CrmErrorKind,
    message: string,
  ) {
    super(kind, message);
  }
}

export function hasErrorCode(error: unknown, errorCodes: string[]): boolean {
  return (
    error instanceof SalesforceApiError && errorCodes.includes(error.errorCode)
  );
}

export function classifyApiError(status: number, body: unknown): CrmError {
  if (status === 401) {
    return new CrmError('needsReauth', REAUTH_MESSAGE);
  }
  if (status === 412) {
    return new CrmError('stale', 'The record kept changing in Salesforce.');
  }
  // A gateway has given up, but Salesforce behind it may still be processing the request.
  if (status === 502 || status === 504) {
    return new CrmError('unanswered', UNAVAILABLE_MESSAGE);
  }
  const apiErrors = apiErrorsSchema.safeParse(body).data ?? [];
  const [apiError] = apiErrors;
  if (status === 429 || apiError?.errorCode === 'REQUEST_LIMIT_EXCEEDED') {
    const pauseSec = apiError?.message.includes('TotalRequests')
      ? DAILY_LIMIT_PAUSE_SEC
      : CONCURRENCY_LIMIT_PAUSE_SEC;
    return new CrmError(
      'rateLimited',
      'Your company has reached its Salesforce API limit. Syncing resumes by itself.',
      pauseSec,
    );
  }
  if (!apiError) {
    return new CrmError('transient', UNAVAILABLE_MESSAGE);
  }

  const { errorCode, message } = apiError;
  const connectionMessage = CONNECTION_ERROR_MESSAGES[errorCode];
  if (connectionMessage) {
    return new CrmError('connection', connectionMessage);
  }
  // A flow or trigger reports a lock failure inside its own error.
  if (
    status >= 500 ||
    TRANSIENT_ERROR_CODES.includes(errorCode) ||
    message.includes('UNABLE_TO_LOCK_ROW')
  ) {
    return new SalesforceApiError(errorCode, 'transient', UNAVAILABLE_MESSAGE);
  }
  return new SalesforceApiError(
    errorCode,
    'rejected',
    REJECTION_MESSAGES[errorCode] ??
      apiErrors.map(error => error.message.trim()).join(' '),
  );
}

export function classifyTokenError(status: number, body: unknown): CrmError {
  const tokenError = tokenErrorSchema.safeParse(body).data;
  if (
    !tokenError ||
    status >= 500 ||
    /already being processed/i.test(tokenError.error_description)
  ) {
    return new CrmError('transient', UNAVAILABLE_MESSAGE);
  }
  if (tokenError.error !== 'invalid_grant') {
    return new CrmError(
      'connection',
      `Salesforce refused Afterdial’s app (${tokenError.error_description}). Contact Afterdial support.`,
    );
  }
  return /inactive|ip restricted/i.test(tokenError.error_description)
    ? new CrmError(
        'needsReauth',
        `Salesforce refused the sign-in (${tokenError.error_description}). Ask your Salesforce administrator.`,
      )
    : new CrmError('needsReauth', REAUTH_MESSAGE);
}
