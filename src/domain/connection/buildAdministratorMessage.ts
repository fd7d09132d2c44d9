import { CRM_NAMES, type CrmType } from '@afterdial/contracts';

const SETUP_STEPS: Record<CrmType, string[]> = {
  sfCloud: [
    'Install the Afterdial package in our org. Afterdial support has the link.',
    'Let my user use the app, and give it the API Enabled permission.',
  ],
  dynCloud: [
    'Approve Afterdial in the Microsoft Entra admin center: Enterprise applications, Afterdial, Permissions, Grant admin consent. If it isn’t listed, connect once from the Afterdial app and consent for the organization.',
    'Give my user a license and a security role in the environment.',
  ],
  dynOnPrem: [
    'Let Afterdial’s server reach Dynamics 365 (8.2 or later) over https, with a trusted certificate.',
    'With Windows authentication: allow NTLMv2.',
    'With AD FS: enable OAuth in Dynamics 365, register a client for Afterdial (Add-AdfsClient, Grant-AdfsApplicationPermission) and send me its client ID.',
  ],
};

/** Returns the text that a user forwards when only an administrator can fix `errorMessage`. */
export function buildAdministratorMessage(
  crmType: CrmType,
  errorMessage: string,
): string {
  return [
    `I’m connecting the Afterdial app to ${CRM_NAMES[crmType]} to log my calls. It says: “${errorMessage}”`,
    '',
    'Could you check these steps?',
    ...SETUP_STEPS[crmType].map(step => `- ${step}`),
  ].join('\n');
}
