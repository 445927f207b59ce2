import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

// On a phone a clip's `file` is expo-file-system's File. Only keys are stored: iOS moves the app's folder on an update.
const folder = () => new Directory(Paths.document, "clips");
const fileAt = (key) => new File(folder(), `${key}.mp4`);

export const openClip = async (key) => fileAt(key);

export async function keepClip(key, file) {
  folder().create({ idempotent: true });
  await file.copy(fileAt(key));
}

export async function dropClip(key) {
  const file = fileAt(key);
  if (file.exists) file.delete();
}

export async function dropClipsOf(userId) {
  if (!folder().exists) return;
  for (const file of folder().list()) if (file.name.startsWith(userId)) file.delete();
}

/** Reads through a handle, because File's own `slice` loads the whole file. */
export async function readBytes(file, start, end) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export const downloadClip = (url) => File.downloadFileAsync(url, new File(Paths.cache, `${randomUUID()}.mp4`));

/** An address that a video player can open, and a function to call when it no longer needs it. */
export const playableAddress = (file) => ({ uri: file.uri, release() {} });
