import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { dropClip, dropClipsOf, keepClip } from "../utils/clips/clipFiles";
import { useAccount } from "./account";
import { whenAccountErased } from "./accountStorage";
import { createAccountStore } from "./accountStore";

/** The four slots of New Analysis, and the view that each takes. */
export const SLOT_VIEWS = { side: "side", front: "front", back: "back", otherSide: "side" };

/**
 * Clips that are on this phone and not yet on the server.
 *
 * `draft` maps a slot to `{ fileKey, name, facts }`, where `facts` are checkClip's.
 * `uploads` are submitted drafts, oldest first: `{ key, createdAt, request, fileKeys, analysisId, refusal }`. `request`
 * is the body of POST /analyses and `key` its idempotency key. One with a `refusal` waits for the user.
 */
export const useClipOutbox = createAccountStore("clipOutbox", () => ({ draft: {}, uploads: [] }), { version: 1 });

/** By upload key, for this launch only: `{ sentBytes, analysisId, waiting }`. It changes too often to be stored. */
export const useUploadProgress = create(() => ({}));

export const noteProgress = (key, change) =>
  useUploadProgress.setState((all) => ({ [key]: { ...all[key], ...change } }));

whenAccountErased(dropClipsOf);

export async function clearSlot(slot) {
  const { [slot]: clip, ...draft } = useClipOutbox.getState().draft;
  await useClipOutbox.setState({ draft });
  if (clip) await dropClip(clip.fileKey);
}

const setSlot = (slot, clip) => useClipOutbox.setState(({ draft }) => ({ draft: { ...draft, [slot]: clip } }));

/** Keeps the app's own copy of a clip, which outlives a restart and the clearing of the phone's caches. */
export async function fillSlot(slot, { file, name, facts }) {
  const fileKey = `${useAccount.getState().user.id}_${randomUUID()}`;
  await keepClip(fileKey, file);
  const replaced = useClipOutbox.getState().draft[slot];
  await setSlot(slot, { fileKey, name, facts });
  if (replaced) await dropClip(replaced.fileKey);
}

export function restateRate(slot, statedFps) {
  const clip = useClipOutbox.getState().draft[slot];
  setSlot(slot, { ...clip, facts: { ...clip.facts, statedFps } });
}

/** Moves the draft into the upload queue, and returns the upload's key. */
export function submitDraft({ tier, workspaceId, subjectUserId }) {
  const { draft, uploads } = useClipOutbox.getState();
  const slots = Object.keys(SLOT_VIEWS).filter((slot) => draft[slot]);
  const clips = slots.map((slot) => {
    const { sizeBytes, statedFps } = draft[slot].facts;
    return { view: SLOT_VIEWS[slot], sizeBytes, captureFps: statedFps };
  });
  const upload = {
    key: randomUUID(),
    createdAt: new Date().toISOString(),
    request: { tier, clips, workspaceId: workspaceId ?? undefined, subjectUserId: subjectUserId ?? undefined },
    fileKeys: slots.map((slot) => draft[slot].fileKey),
    analysisId: null,
    refusal: null,
  };
  useClipOutbox.setState({ draft: {}, uploads: [...uploads, upload] });
  return upload.key;
}

export const findUpload = (matches) => useClipOutbox.getState().uploads.find(matches);

export const changeUpload = (key, change) =>
  useClipOutbox.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.key === key ? { ...upload, ...change } : upload)),
  }));

export async function removeUpload({ key, fileKeys }) {
  await useClipOutbox.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.key !== key) }));
  await Promise.all(fileKeys.map(dropClip));
}
