import { useEffect } from "react";
import { storeAnalysis } from "../api/analyses";
import { api, ApiError } from "../api/client";
import { useOnline } from "../api/queryClient";
import { sendClip } from "../api/sendClip";
import { openClip, readBytes } from "../utils/clips/clipFiles";
import { refreshUser } from "./account";
import { changeUpload, findUpload, noteProgress, removeUpload, useClipOutbox } from "./clipOutbox";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

export const bytesReceived = (clips) => clips.reduce((sum, clip) => sum + clip.receivedBytes, 0);
export const allReceived = (clips) => clips.every((clip) => clip.receivedBytes === clip.sizeBytes);

async function createOrFetch({ key, request, analysisId }, signal) {
  const analysis = analysisId
    ? await api(`/analyses/${analysisId}`, { signal })
    : await api("/analyses", { method: "POST", body: request, headers: { "Idempotency-Key": key }, signal });
  noteProgress(key, { analysisId: analysis.id, sentBytes: bytesReceived(analysis.clips) });
  if (!analysisId) await changeUpload(key, { analysisId: analysis.id });
  return storeAnalysis(analysis);
}

async function sendClips({ key, fileKeys }, { clips }, { signal, onHeadway }) {
  let before = bytesReceived(clips);
  for (const [position, clip] of clips.entries()) {
    const read = async (start, end) => readBytes(await openClip(fileKeys[position]), start, end);
    const elsewhere = before - clip.receivedBytes;
    await sendClip(clip, {
      signal,
      read: (start, end) => read(start, end).catch(() => Promise.reject(new ApiError(410, { code: "clip_missing" }))),
      onProgress(sent) {
        onHeadway();
        noteProgress(key, { sentBytes: elsewhere + sent, waiting: false });
      },
    });
    before = elsewhere + clip.sizeBytes;
  }
}

/** Takes the next step. The server's count of bytes is the only one trusted, so it is safe after any interruption. */
async function advance(upload, { signal, onHeadway }) {
  const analysis = await createOrFetch(upload, signal);
  if (allReceived(analysis.clips)) await removeUpload(upload);
  else if (analysis.status === "uploading") await sendClips(upload, analysis, { signal, onHeadway });
  // Cancelled or given up on. The clips stay, since Retry needs them.
  else await changeUpload(upload.key, { refusal: { code: analysis.failCode } });
}

async function stopFor(upload, error) {
  // The analysis was deleted on another phone.
  if (error.code === "not_found" && upload.analysisId) return removeUpload(upload);
  if (error.status === 402) refreshUser();
  const { status, code, message, details } = error;
  return changeUpload(upload.key, { refusal: { status, code, message, details } });
}

const pause = (ms, signal) =>
  new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener("abort", end);
  });

/** Works on one upload until it is sent, refused or aborted, waiting longer after each failure in a row. */
export async function sendUpload(key, signal) {
  let waitMs = FIRST_WAIT_MS;
  const onHeadway = () => (waitMs = FIRST_WAIT_MS);
  const pending = () => !signal.aborted && findUpload((upload) => upload.key === key && !upload.refusal);

  for (let upload = pending(); upload; upload = pending()) {
    try {
      await advance(upload, { signal, onHeadway });
    } catch (error) {
      if (signal.aborted) return;
      if (error.temporary || error.code === "upload_closed") {
        noteProgress(key, { waiting: true });
        await pause(Math.max(waitMs, (error.details.retryAfterSeconds ?? 0) * 1000), signal);
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
      } else await stopFor(upload, error);
    }
  }
}

/** A stopped upload keeps its clips for Retry. Once its analysis is deleted on another phone, nothing can use them. */
export async function dropOrphanedUploads() {
  for (const upload of useClipOutbox.getState().uploads.filter(({ refusal, analysisId }) => refusal && analysisId)) {
    await api(`/analyses/${upload.analysisId}`).catch((error) => error.code === "not_found" && removeUpload(upload));
  }
}

/** Sends the queue, oldest first, whenever there is a connection. */
export function useUploadQueue() {
  const online = useOnline();
  const key = useClipOutbox(({ uploads }) => uploads.find((upload) => !upload.refusal)?.key);
  useEffect(() => {
    if (!online || !key) return undefined;
    const controller = new AbortController();
    sendUpload(key, controller.signal);
    return () => controller.abort();
  }, [online, key]);
  useEffect(() => {
    if (online) dropOrphanedUploads();
  }, [online]);
}
