import { createHash } from "node:crypto";
import { urlsIn } from "../../server/analyses/files.js";

/** The SHA-256 of every file that a done analysis links to. */
export function mediaHashes(analysis) {
  const hashOf = async (url) =>
    createHash("sha256")
      .update(Buffer.from(await (await fetch(url)).arrayBuffer()))
      .digest("hex");
  return Promise.all([...urlsIn(analysis), ...analysis.clips.map(({ sourceUrl }) => sourceUrl)].map(hashOf));
}
