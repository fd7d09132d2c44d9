export const MEDIA_MIGRATION = `
  create table media (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    content_type text not null,
    content bytea not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );
`;
