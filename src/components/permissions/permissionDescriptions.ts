import type { PermissionName } from '../../services/Permissions';
import type { IconName } from '../../types/IconName';

interface PermissionDescription {
  icon: IconName;
  title: string;
  reason: string;
  offTitle: string;
  /** What does not work without the permission. */
  offMessage: string;
}

export const PERMISSION_DESCRIPTIONS: Record<
  PermissionName,
  PermissionDescription
> = {
  contacts: {
    icon: 'people-outline',
    title: 'Contacts',
    reason: 'Keep phone and CRM in sync',
    offTitle: 'Contacts access is off',
    offMessage: 'Access to your phone’s contacts is off.',
  },
  calendar: {
    icon: 'calendar-clear-outline',
    title: 'Calendar',
    reason: 'Show meetings on your phone',
    offTitle: 'Calendar access is off',
    offMessage:
      'Calendar access is off, so events aren’t copied to your phone.',
  },
  callLog: {
    icon: 'call-outline',
    title: 'Call log',
    reason: 'Log calls with CRM contacts. Other calls stay on your phone.',
    offTitle: 'Call log is off',
    offMessage: 'Call capture is off, so calls don’t log themselves.',
  },
  notifications: {
    icon: 'notifications-outline',
    title: 'Notifications',
    reason: 'Add a note after each call',
    offTitle: 'Notifications are off',
    offMessage: 'Notifications are off. New calls still appear here.',
  },
  microphone: {
    icon: 'mic-outline',
    title: 'Microphone',
    reason: 'Dictate your notes',
    offTitle: 'Microphone is off',
    offMessage: 'The microphone is off. You can still type.',
  },
  camera: {
    icon: 'camera-outline',
    title: 'Camera',
    reason: 'Scan business cards',
    offTitle: 'Camera is off',
    offMessage: 'The camera is off, so cards can’t be scanned.',
  },
  location: {
    icon: 'location-outline',
    title: 'Location',
    reason: 'Check in at customer sites',
    offTitle: 'Location is off',
    offMessage: 'Location is off, so you can’t check in.',
  },
  backgroundLocation: {
    icon: 'navigate-outline',
    title: 'Background location',
    reason: 'Record your workday route',
    offTitle: 'Background location is off',
    offMessage: 'Background location is off, so your route isn’t recorded.',
  },
};
