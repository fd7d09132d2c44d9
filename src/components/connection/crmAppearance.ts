import type { CrmType } from '@afterdial/contracts';
import type { IconName } from '../../types/IconName';

export const CRM_APPEARANCE: Record<
  CrmType,
  { title: string; description: string; icon: IconName }
> = {
  sfCloud: {
    title: 'Salesforce',
    description: 'Sign in with your browser',
    icon: 'globe-outline',
  },
  dynCloud: {
    title: 'Dynamics 365',
    description: 'Sign in with your work account',
    icon: 'layers-outline',
  },
  dynOnPrem: {
    title: 'Dynamics 365 on-premises',
    description: 'Enter your server details',
    icon: 'server-outline',
  },
};
