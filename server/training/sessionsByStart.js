import { runSql } from "../database/sql.js";

/** So that a few weeks of a long log are read without the rest. */
export const sessionsByStart = { up: (db) => runSql(db, "create index on training_sessions (user_id, started_at)") };
