import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { analysisFolder } from "../analyses/files.js";

// A clip is stored as the chunks that it came in, since an S3 store cannot append. Chunks may overlap.

export const newChunkKey = (clip) => `${analysisFolder(clip.analysisId)}/clips/${clip.id}/${randomUUID()}`;

/** A stream of a fully uploaded clip, or of `{ start, end }` with both ends included. */
export async function readClip({ db, storage }, clip, { start, end } = { start: 0, end: clip.sizeBytes - 1 }) {
  const chunks = await db
    .selectFrom("clipChunks")
    .selectAll()
    .where("clipId", "=", clip.id)
    .where("lastByte", ">=", start)
    .orderBy("lastByte")
    .execute();
  async function* bytes() {
    let next = start;
    for (const { key, firstByte, lastByte } of chunks) {
      if (next > end) return;
      yield* await storage.read(key, { start: next - firstByte, end: Math.min(lastByte, end) - firstByte });
      next = lastByte + 1;
    }
  }
  return Readable.from(bytes(), { objectMode: false });
}
