import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. */
export function AlertText(
  props: AppTextProps & { children: string },
): ReactNode {
  useAnnouncement(props.children);
  return <AppText role="alert" {...props} />;
}
