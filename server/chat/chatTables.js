import { runSql } from "../database/sql.js";

// A user has one thread for each analysis, and one general thread, whose analysis_id is null.
export const chatTables = {
  up: (db) =>
    runSql(
      db,
      `
      create table chat_threads (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        analysis_id uuid references analyses on delete cascade,
        unique (user_id, analysis_id)
      );
      create unique index one_general_thread on chat_threads (user_id) where analysis_id is null;
      create index on chat_threads (analysis_id);

      create table chat_messages (
        id uuid primary key default gen_random_uuid(),
        position bigint generated always as identity,
        thread_id uuid not null references chat_threads on delete cascade,
        role text not null check (role in ('user', 'coach')),
        text text not null,
        request_key text,
        created_at timestamptz not null default now(),
        unique (thread_id, request_key)
      );
      create index on chat_messages (thread_id, position);
      `,
    ),
};
