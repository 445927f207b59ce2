import { runSql } from "../database/sql.js";

/** The user's date when they submitted, which a worker cannot know. Unfinished analyses had it in `report`. */
export const planStartDate = {
  up: (db) =>
    runSql(
      db,
      `alter table analyses add column plan_start_date text;
       update analyses set plan_start_date = report -> 'plan' ->> 'startDate', report = null
         where status <> 'done' and report is not null`,
    ),
};
