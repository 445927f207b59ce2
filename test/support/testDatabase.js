import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** For `test`'s options. */
export const needsPostgres = { skip: !TEST_DATABASE_URL && "set TEST_DATABASE_URL to run this" };

export async function queryOnce(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** A new, empty database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const name = `bowling_test_${randomUUID().replaceAll("-", "")}`;
  await queryOnce(TEST_DATABASE_URL, `create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => queryOnce(TEST_DATABASE_URL, `drop database ${name} with (force)`) };
}

/** Every row of every table in these schemas, each as "schema.table" and its JSON. The job queue's is "pgboss". */
export async function everyRow(db, schemas = ["public"]) {
  const tables = await db.selectFrom("pg_tables").selectAll().where("schemaname", "in", schemas).execute();
  const selects = tables.map(
    ({ schemaname, tablename }) =>
      sql`select ${sql.lit(`${schemaname}.${tablename} `)} || to_json(t)::text as row from ${sql.id(schemaname, tablename)} t`,
  );
  return (await sql.join(selects, sql` union all `).execute(db)).rows.map(({ row }) => row);
}
