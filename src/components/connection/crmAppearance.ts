import type { CrmType } from '@afterdial/contracts';
import type { IconName } from '../../types/IconName';

export const CRM_APPEARANCE: Record<
  CrmType,
  { title: string; description: string; icon: IconName; securityNote: string }
> = {
  sfCloud: {
    title: 'Salesforce',
    description: 'Sign in with your browser',
    icon: 'globe-outline',
    securityNote: 'You’ll sign in on Salesforce’s own page.',
  },
  dynCloud: {
    title: 'Dynamics 365',
    description: 'Sign in with your work account',
    icon: 'layers-outline',
    securityNote: 'You’ll sign in on Microsoft’s own page.',
  },
  dynOnPrem: {
    title: 'Dynamics 365 on-premises',
    description: 'Enter your server details',
    icon: 'server-outline',
    securityNote: 'Afterdial stores your password encrypted.',
  },
};
