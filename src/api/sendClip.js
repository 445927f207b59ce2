import { api, ApiError } from "./client";

const SMALLEST_CHUNK = 16 * 1024;
const FIRST_CHUNK = 256 * 1024;
const LARGEST_CHUNK = 4 * 1024 * 1024;
// Well inside the client's time-out, even if the next chunk is twice the size on half the signal.
const QUICK_MS = 2000;

/**
 * Sends the rest of one clip. Chunks grow on a quick link and shrink on a slow one, so that each beats the time-out.
 * `clip` is the server's `{ id, sizeBytes, receivedBytes }`, and `read(start, end)` gives the file's bytes.
 */
export async function sendClip({ id, sizeBytes, receivedBytes }, { read, signal, onProgress }) {
  let sent = receivedBytes;
  let chunk = FIRST_CHUNK;
  let ceiling = LARGEST_CHUNK;

  while (sent < sizeBytes) {
    const end = Math.min(sent + chunk, sizeBytes);
    const bytes = await read(sent, end);
    if (bytes.length !== end - sent) throw new ApiError(410, { code: "clip_missing" });
    const headers = { "Content-Range": `bytes ${sent}-${end - 1}/${sizeBytes}` };
    const startedAt = Date.now();
    try {
      sent = (await api(`/clips/${id}/upload`, { method: "PUT", bytes, headers, signal })).receivedBytes;
      if (Date.now() - startedAt < QUICK_MS) chunk = Math.min(chunk * 2, ceiling);
    } catch (error) {
      const tooLarge = error.code === "timeout" || error.status === 413;
      if (error.code === "upload_gap") sent = error.details.receivedBytes;
      else if (tooLarge && chunk > SMALLEST_CHUNK) chunk = Math.max(chunk / 4, SMALLEST_CHUNK);
      else throw error;
      // A proxy's limit on the size of a body does not pass, as a weak signal does.
      if (error.status === 413) ceiling = chunk;
    }
    onProgress(sent);
  }
}
