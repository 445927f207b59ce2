import { randomUUID } from "node:crypto";
import pg from "pg";

export const { TEST_DATABASE_URL } = process.env;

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
