import { runSql } from "../database/sql.js";

export const billingTables = {
  up: (db) =>
    runSql(
      db,
      `create table spent_marks (hash text primary key);
       create table purchases (
         id uuid primary key default gen_random_uuid(),
         user_id uuid not null references users on delete cascade,
         store text not null,
         product_id text not null,
         kind text not null check (kind in ('pack', 'subscription')),
         credits integer not null,
         period_end timestamptz,
         provider_ref text not null unique references spent_marks,
         status text not null default 'granted' check (status in ('granted', 'revoked')),
         created_at timestamptz not null default now()
       );
       create index on purchases (user_id)`,
    ),
};
