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

  create table used_trials (
    email_hash text primary key
  );

  create table subscriptions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    store text not null,
    store_id text not null,
    plan_id text not null,
    is_active boolean not null,
    expires_at timestamptz not null,
    will_renew boolean not null,
    revision integer not null default 0,
    unique (store, store_id)
  );
  create index on subscriptions (user_id);
`;
