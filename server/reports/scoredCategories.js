import { sql } from "kysely";

/** Lists show how many categories a score rests on. As a column, that needs no report to be read. */
export const scoredCategories = {
  up: (db) =>
    sql`alter table analyses add column scored_categories integer
      generated always as (json_array_length(report -> 'scorecard')) stored`.execute(db),
};
