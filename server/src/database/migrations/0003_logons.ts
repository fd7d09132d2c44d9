export const LOGONS_MIGRATION = `
  create table logon_attempts (
    id uuid primary key default gen_random_uuid(),
    account_hash text not null,
    expires_at timestamptz not null
  );
  create index on logon_attempts (account_hash);
`;
