import { accountSchema, type Account } from '@afterdial/contracts';
import { max } from 'date-fns';
import { snakeCase } from 'es-toolkit';
import type { SqlReader, SqlWriter } from '../database/Database';

/** The single row of `account_state`: the data's owner, the sync cursor and the limits of call capture. */
export interface AccountState {
  account: Account | null;
  clockOffsetMs: number;
  cursor: number;
  /** Null until the first sync has delivered every record. */
  lastSyncedAt: string | null;
  /** Calls from before this time are never imported. */
  captureEnabledAt: string | null;
  /** When the call-log permission was last found denied. Earlier calls are never imported. */
  callLogDeniedAt: string | null;
  lastCallScanAt: string | null;
}

/** Returns the earliest start of a call that may be imported. */
export function getCaptureStart({
  captureEnabledAt,
  callLogDeniedAt,
}: AccountState): Date | null {
  return captureEnabledAt
    ? max([captureEnabledAt, callLogDeniedAt ?? captureEnabledAt])
    : null;
}

export async function getAccountState(
  database: SqlReader,
): Promise<AccountState> {
  const [row] = await database.query<
    Omit<AccountState, 'account'> & { account: string | null }
  >('SELECT * FROM account_state');
  if (!row) {
    throw new Error('Table account_state has no row');
  }
  return {
    ...row,
    account: row.account ? accountSchema.parse(JSON.parse(row.account)) : null,
  };
}

export async function updateAccountState(
  database: SqlWriter,
  { account, ...values }: Partial<AccountState>,
): Promise<void> {
  const entries = Object.entries(
    account === undefined
      ? values
      : { ...values, account: account && JSON.stringify(account) },
  );
  await database.execute(
    `UPDATE account_state SET ${entries.map(([name]) => `${snakeCase(name)} = ?`).join()}`,
    entries.map(([, value]) => value),
  );
}
