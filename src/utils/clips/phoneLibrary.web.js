import { launchImageLibraryAsync } from "expo-image-picker";

export async function pickFromLibrary() {
  // In a browser the picker fails only on a file that is neither a picture nor a video.
  const picked = await launchImageLibraryAsync({ mediaTypes: ["videos"] }).catch(() => null);
  if (picked?.canceled) return null;
  if (picked?.assets[0].type !== "video") throw Object.assign(new Error("Not a video"), { code: "not_video" });
  const [{ file, fileName, uri }] = picked.assets;
  URL.revokeObjectURL(uri);
  return { file, name: fileName };
}

export async function saveToLibrary(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: "delivery.mp4" }).click();
  URL.revokeObjectURL(href);
}
