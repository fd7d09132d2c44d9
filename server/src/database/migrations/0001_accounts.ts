export const ACCOUNTS_MIGRATION = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    created_at timestamptz not null,
    trial_ends_at timestamptz not null,
    settings jsonb not null default '{}'
  );

  create table sign_in_codes (
    email text primary key,
    code_hash text,
    expires_at timestamptz not null,
    attempt_count integer not null,
    window_started_at timestamptz not null,
    request_count integer not null
  );
  create index on sign_in_codes (expires_at);

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
`;
