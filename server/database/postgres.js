import { PostgresDialect } from "kysely";
import pg from "pg";

export function connectPostgres({ DATABASE_URL }, log) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const connection = {
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  // The time-out frees the rows that a frozen or cut-off process had locked.
  const pool = new pg.Pool({ ...connection, types, idle_in_transaction_session_timeout: 30_000 });
  // A dropped connection is an "error" event, which would end the process if nobody listened. The pool listens only
  // while a connection is idle; one that is in use fails its next query.
  pool.on("error", (err) => log.warn({ err }, "lost a database connection"));
  pool.on("connect", (client) => client.on("error", () => {}));
  return { dialect: new PostgresDialect({ pool }), queueConnection: { ...connection, max: 4 } };
}
