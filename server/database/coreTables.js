import { runSql } from "./sql.js";

const ACCOUNTS = `
  create table secrets (name text primary key, value text not null);

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    display_name text,
    bowling_arm text check (bowling_arm in ('right', 'left')),
    app_lang text not null default 'en',
    report_lang text not null default 'en',
    credits integer not null default 0 check (credits >= 0),
    free_pose_available boolean not null default true,
    free_chat_used integer not null default 0,
    created_at timestamptz not null default now()
  );

  create table identities (
    provider text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    primary key (provider, subject)
  );
  create index on identities (user_id);

  create table sign_ins (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    local boolean not null,
    created_at timestamptz not null default now()
  );
  create index on sign_ins (user_id);

  create table email_codes (
    email_hash text primary key,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null
  );

  create table spent_nonces (nonce_hash text primary key, expires_at timestamptz not null);

  create table rate_limits (key_hash text primary key, uses integer not null, expires_at timestamptz not null);

  create table workspaces (
    id uuid primary key default gen_random_uuid(),
    type text not null check (type in ('personal', 'academy')),
    name text not null,
    owner_id uuid not null references users on delete cascade,
    created_at timestamptz not null default now()
  );
  create index on workspaces (owner_id);
  create unique index on workspaces (owner_id) where type = 'personal';

  create table memberships (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    user_id uuid references users on delete cascade,
    role text not null check (role in ('owner', 'member')),
    status text not null check (status in ('invited', 'active')),
    invited_email text,
    created_at timestamptz not null default now(),
    unique (workspace_id, user_id),
    unique (workspace_id, invited_email)
  );
  create index on memberships (user_id);
  create index on memberships (invited_email);
`;

const PAYMENT = `
  create table entitlements (
    user_id uuid primary key references users on delete cascade,
    period_start timestamptz not null,
    period_end timestamptz not null,
    full_used_this_period integer not null default 0 check (full_used_this_period >= 0)
  );

  create table ledger (
    id bigint primary key generated always as identity,
    user_id uuid not null references users on delete cascade,
    analysis_id uuid,
    kind text not null check (kind in ('reserve', 'release', 'adjust')),
    source text not null check (source in ('free', 'credit', 'pro')),
    amount integer not null,
    period_start timestamptz,
    releases bigint unique references ledger on delete cascade,
    note text,
    created_at timestamptz not null default now()
  );
  create index on ledger (user_id);
`;

const ANALYSES = `
  create table analyses (
    id uuid primary key,
    serial bigint not null generated always as identity,
    workspace_id uuid not null references workspaces deferrable initially deferred,
    subject_user_id uuid not null references users on delete cascade,
    submitter_id uuid references users on delete set null,
    idempotency_key text,
    tier text not null check (tier in ('pose', 'full')),
    status text not null check (status in ('uploading', 'queued', 'tracking', 'reporting', 'done', 'failed')),
    paid_by text not null check (paid_by in ('free', 'credit', 'pro')),
    reservation_id bigint references ledger on delete set null,
    report_lang text not null,
    progress real not null default 0,
    job_id uuid,
    run_id uuid,
    crashes integer not null default 0,
    fail_code text,
    fail_params json,
    fail_clip_index integer,
    result_folder text,
    result json,
    thumbnail_key text,
    report json,
    action_score integer generated always as ((report ->> 'actionScore')::integer) stored,
    correction json,
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now(),
    unique (submitter_id, idempotency_key)
  );
  create index on analyses (subject_user_id, serial);
  create index on analyses (workspace_id, serial);
  create index on analyses (reservation_id);
  create index on analyses (status, updated_at) where status <> 'done';

  create table clips (
    id uuid primary key default gen_random_uuid(),
    analysis_id uuid not null references analyses on delete cascade,
    position integer not null,
    view text not null check (view in ('side', 'front', 'back')),
    size_bytes integer not null,
    received_bytes integer not null default 0,
    capture_fps double precision,
    unique (analysis_id, position)
  );

  create table clip_chunks (
    clip_id uuid not null references clips on delete cascade,
    first_byte integer not null,
    last_byte integer not null,
    key text not null,
    primary key (clip_id, last_byte)
  );

  create table samples (version text primary key, result json not null, created_at timestamptz not null default now());
`;

export const coreTables = { up: (db) => runSql(db, ACCOUNTS + PAYMENT + ANALYSES) };
