import type { Activity, Contact, CrmConnection } from '@afterdial/contracts';

const DYNAMICS_TABLE_NAMES = {
  call: 'phonecall',
  email: 'email',
  visit: 'appointment',
};

function buildDynamicsUrl(
  instanceUrl: string,
  tableName: string,
  crmId: string,
): string {
  return `${instanceUrl}/main.aspx?pagetype=entityrecord&etn=${tableName}&id=${encodeURIComponent(crmId)}`;
}

/** Returns the address of the CRM page that shows `activity`, or null when there is none. */
export function buildActivityUrl(
  { crmType, instanceUrl }: CrmConnection,
  { kind, crmId }: Activity,
  contact: Contact | null,
): string | null {
  const baseUrl = instanceUrl.replace(/\/$/, '');
  if (!crmId) {
    return null;
  }
  if (crmType === 'sfCloud') {
    // Salesforce redirects a bare id to the record's page in Lightning or Classic.
    return `${baseUrl}/${encodeURIComponent(crmId)}`;
  }
  if (kind !== 'note') {
    return buildDynamicsUrl(baseUrl, DYNAMICS_TABLE_NAMES[kind], crmId);
  }
  // A Dynamics note has no page of its own. It appears in its person's timeline.
  return contact?.crmId
    ? buildDynamicsUrl(baseUrl, contact.crmKind, contact.crmId)
    : null;
}
