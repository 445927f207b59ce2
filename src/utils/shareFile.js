import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the phone's share sheet on a file made from `content`, which is text or bytes. */
export async function shareFile({ name, mimeType, content }) {
  const file = new File(Paths.cache, name);
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
