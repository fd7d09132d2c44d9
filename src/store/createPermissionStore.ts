import { createStore, type StoreApi } from 'zustand';
import type { PermissionName, PermissionState } from '../services/Permissions';

export type PermissionStore = StoreApi<Record<PermissionName, PermissionState>>;

export function createPermissionStore(): PermissionStore {
  return createStore(() => ({
    callLog: 'denied',
    notifications: 'denied',
    contacts: 'denied',
    calendar: 'denied',
    microphone: 'denied',
    camera: 'denied',
    location: 'denied',
    backgroundLocation: 'denied',
  }));
}
