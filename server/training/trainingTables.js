import { runSql } from "../database/sql.js";

// Times are text because the offset is part of the fact. A deleted session keeps its id and nothing else.
export const trainingTables = {
  up: (db) =>
    runSql(
      db,
      `
      create table training_sessions (
        id text primary key,
        user_id uuid not null references users on delete cascade,
        revision bigint not null,
        deleted boolean not null,
        type text,
        started_at text collate "C",
        duration_sec integer,
        balls integer,
        effort integer,
        plan_session_id text,
        updated_at text,
        unique (user_id, revision),
        check (num_nulls(type, started_at, duration_sec, balls, effort, updated_at) = case when deleted then 6 else 0 end)
      );
      `,
    ),
};
