import { z } from 'zod';
import { CrmError, type CrmErrorKind } from '../../CrmError.ts';

const UNAVAILABLE_MESSAGE =
  'Microsoft’s sign-in service is unavailable. Try again in a few minutes.';
const REAUTH_MESSAGE = 'Your Dynamics 365 sign-in has ended. Connect again.';

const tokenErrorSchema = z.object({
  error: z.string(),
  error_codes: z.array(z.number()).default([]),
});

const AADSTS_RULES: { codes: number[]; kind: CrmErrorKind; message: string }[] =
  [
    {
      codes: [50076, 50078, 50079],
      kind: 'needsReauth',
      message:
        'Your company asks you to verify your identity. Connect again to do so.',
    },
    {
      codes: [50055],
      kind: 'needsReauth',
      message: 'Your work password has expired. Change it, then connect again.',
    },
    {
      codes: [65001, 65004],
      kind: 'needsReauth',
      message:
        'Afterdial doesn’t have permission to use Dynamics 365. Connect again and accept, or ask your Microsoft 365 administrator to approve Afterdial.',
    },
    {
      codes: [90094, 90095],
      kind: 'connection',
      message:
        'Your Microsoft 365 administrator needs to approve Afterdial before you can connect.',
    },
    {
      codes: [50105, 7000112],
      kind: 'connection',
      message:
        'Afterdial isn’t enabled for your work account. Your Microsoft 365 administrator can enable it.',
    },
    {
      codes: [53000, 53003],
      kind: 'connection',
      message:
        'A Conditional Access policy blocks Afterdial. Your Microsoft 365 administrator can allow it.',
    },
    {
      codes: [50057],
      kind: 'connection',
      message:
        'Your work account is disabled. Your Microsoft 365 administrator can enable it.',
    },
    {
      codes: [500011, 650052],
      kind: 'connection',
      message:
        'Microsoft found no Dynamics 365 subscription for this account. Use another account, or ask your Microsoft 365 administrator.',
    },
    { codes: [90033, 90055], kind: 'transient', message: UNAVAILABLE_MESSAGE },
  ];

/** Classifies the body of a failed token request. `body` is null when no OAuth error arrived. */
export function classifyEntraError(body: unknown): CrmError {
  const tokenError = tokenErrorSchema.safeParse(body).data;
  if (!tokenError) {
    return new CrmError('transient', UNAVAILABLE_MESSAGE);
  }
  // `error` is "invalid_grant" for many causes, so the AADSTS code decides first.
  const rule = AADSTS_RULES.find(({ codes }) =>
    codes.some(code => tokenError.error_codes.includes(code)),
  );
  if (rule) {
    return new CrmError(rule.kind, rule.message);
  }
  switch (tokenError.error) {
    case 'invalid_grant':
    case 'interaction_required':
      return new CrmError('needsReauth', REAUTH_MESSAGE);
    case 'server_error':
    case 'temporarily_unavailable':
      return new CrmError('transient', UNAVAILABLE_MESSAGE);
    default: {
      const [code] = tokenError.error_codes;
      return new CrmError(
        'connection',
        `Microsoft refused Afterdial’s app (${code ? `AADSTS${code}` : tokenError.error}). Contact Afterdial support.`,
      );
    }
  }
}
