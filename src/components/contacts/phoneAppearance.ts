import type { ContactPhone } from '@afterdial/contracts';
import type { Formatter } from '../../domain/formatting/createFormatter';
import type { IconName } from '../../types/IconName';

export const PHONE_APPEARANCE: Record<
  ContactPhone['label'],
  { label: string; icon: IconName }
> = {
  mobile: { label: 'Mobile', icon: 'phone-portrait-outline' },
  work: { label: 'Work', icon: 'call-outline' },
  home: { label: 'Home', icon: 'home-outline' },
  other: { label: 'Other', icon: 'call-outline' },
};

export function formatContactPhone(
  { e164, extension, text }: ContactPhone,
  { formatPhone }: Formatter,
): string {
  if (!e164) {
    return text;
  }
  return extension
    ? `${formatPhone(e164)} ext. ${extension}`
    : formatPhone(e164);
}
