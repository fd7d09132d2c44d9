import { capitalize } from 'es-toolkit';
import { DataverseError } from './DataverseError.ts';
import type { DataverseStore } from './DataverseStore.ts';

export function requirePrivilege(
  { state }: DataverseStore,
  tableName: string,
  operation: 'Read' | 'Create' | 'Write' | 'Delete',
): void {
  if (state.deniedPrivileges.includes(`${tableName}.${operation}`)) {
    throw new DataverseError(
      403,
      '0x80040220',
      `Principal user (Id=${state.userId}) is missing prv${operation}${capitalize(tableName)} privilege.`,
    );
  }
}
