import { runSql } from "../database/sql.js";

// A caller may start a thread under an id of its own, which is unique to that user. A user still has one usual thread
// for each analysis and one general one: those with no chosen id.
export const chosenThreadIds = {
  up: (db) =>
    runSql(
      db,
      `
      alter table chat_threads
        add column chosen_id text,
        add unique (user_id, chosen_id),
        drop constraint chat_threads_user_id_analysis_id_key;
      drop index one_general_thread;
      create unique index one_general_thread on chat_threads (user_id) where analysis_id is null and chosen_id is null;
      create unique index one_analysis_thread on chat_threads (user_id, analysis_id) where chosen_id is null;
      `,
    ),
};
