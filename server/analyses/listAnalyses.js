import { readLongList } from "../database/longList.js";
import { subjectName, visibleAnalyses } from "./access.js";
import { SUMMARY_COLUMNS } from "./present.js";

/** A page of the rows that `summaryOf` needs, newest first, and the `before` of the next page if there is one. */
export async function listAnalyses(db, userId, { workspaceId, subjectUserId, before, limit }) {
  // Ids alone, so that only the page's own rows are read whole.
  const ids = visibleAnalyses(db, userId)
    .select("id")
    .$if(workspaceId !== undefined, (query) => query.where("workspaceId", "=", workspaceId))
    .$if(subjectUserId !== undefined, (query) => query.where("subjectUserId", "=", subjectUserId))
    .$if(before !== undefined, (query) => query.where("serial", "<", before))
    .orderBy("serial", "desc")
    .limit(limit + 1);
  const page = db
    .selectFrom("analyses")
    .select([...SUMMARY_COLUMNS, "serial", subjectName])
    .where("id", "in", ids)
    .orderBy("serial", "desc");
  const rows = await readLongList(db, page, [...SUMMARY_COLUMNS, "serial", "subjectName"]);
  return {
    rows: rows.slice(0, limit).map((row) => ({ ...row, createdAt: new Date(row.createdAt) })),
    next: rows.length > limit ? String(rows[limit - 1].serial) : null,
  };
}
