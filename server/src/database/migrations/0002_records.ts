export const RECORDS_MIGRATION = `
  create table authorizations (
    state text primary key,
    user_id uuid not null references users on delete cascade,
    crm_type text not null,
    login_host text,
    return_url text not null,
    encrypted_progress text not null,
    expires_at timestamptz not null
  );

  create table connections (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null unique references users on delete cascade,
    crm_type text not null,
    instance_url text not null,
    organization_id text not null,
    crm_user_id text not null,
    crm_user_name text not null,
    region_code text not null,
    time_zone text not null,
    encrypted_credentials text not null,
    credentials_revision integer not null default 0,
    metadata jsonb,
    status text not null,
    error text,
    rate_limited_until timestamptz,
    pull_cursor jsonb,
    is_pulling boolean not null default false,
    last_sync_at timestamptz,
    expected_contact_count integer,
    last_version bigint not null default 0
  );

  create table records (
    connection_id uuid not null references connections on delete cascade,
    id uuid not null,
    type text not null,
    version bigint not null,
    crm_id text,
    fields jsonb not null,
    updated_at timestamptz not null,
    deleted boolean not null,
    merged_into_id uuid,
    notice jsonb,
    log_state text not null,
    error text,
    attempts integer not null,
    next_attempt_at timestamptz,
    create_attempt jsonb,
    update_attempt jsonb,
    unsent_edit jsonb,
    accepted_edit jsonb,
    primary key (connection_id, id)
  );
  -- With statistics, the planner expects no rows for a connection that is newer than the last
  -- ANALYZE, and then finds one record by scanning all of that connection's records.
  alter table records alter column connection_id set statistics 0;
  create index on records (connection_id, version);
  create unique index on records (connection_id, crm_id);
  create index on records (connection_id, log_state) where log_state <> 'logged';
  create index on records (connection_id, (fields ->> 'contactId'))
    where fields ->> 'contactId' is not null;

  create table deleted_ids (
    connection_id uuid not null references connections on delete cascade,
    id uuid not null,
    primary key (connection_id, id)
  );

  create table id_comparisons (
    connection_id uuid not null references connections on delete cascade,
    record_type text not null,
    listed_at timestamptz not null,
    id_count integer not null,
    ignored_ids text[] not null,
    progress jsonb,
    primary key (connection_id, record_type)
  );
`;
