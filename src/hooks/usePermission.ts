import { useStore } from 'zustand';
import type { PermissionName, PermissionState } from '../services/Permissions';
import { useDependencies } from './useDependencies';

export function usePermission(name: PermissionName): PermissionState {
  return useStore(useDependencies().permissionStore, states => states[name]);
}
