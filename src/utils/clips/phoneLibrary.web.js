import { launchImageLibraryAsync } from "expo-image-picker";
import { shareFile } from "../shareFile";

export async function pickFromLibrary() {
  // In a browser the picker fails only on a file that is neither a picture nor a video.
  const picked = await launchImageLibraryAsync({ mediaTypes: ["videos"] }).catch(() => null);
  if (picked?.canceled) return null;
  if (picked?.assets[0].type !== "video") throw Object.assign(new Error("Not a video"), { code: "not_video" });
  const [{ file, fileName, uri }] = picked.assets;
  URL.revokeObjectURL(uri);
  return { file, name: fileName };
}

export const saveToLibrary = (file) => shareFile({ name: "delivery.mp4", mimeType: "video/mp4", content: file });
