import { del, delMany, get, keys, set } from "idb-keyval";

// In a browser a clip's `file` is a Blob, kept in IndexedDB.
export const openClip = (key) => get(key);
export const keepClip = (key, file) => set(key, file);
export const dropClip = (key) => del(key);
export const dropClipsOf = async (userId) => delMany((await keys()).filter((key) => key.startsWith(userId)));
export const readBytes = async (file, start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer());

export async function downloadClip(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  return response.blob();
}

export function playableAddress(file) {
  const uri = URL.createObjectURL(file);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
