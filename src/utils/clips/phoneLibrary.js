import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Asset, AssetUriVersion, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

const denied = (code) => Object.assign(new Error(code), { code });

/** iOS hands the picker a 30 fps render of a slow-motion clip. The camera's own file is the asset's original. */
async function originalOf({ assetId, uri }) {
  if (Platform.OS !== "ios" || !assetId) return new File(uri);
  // With access limited to other items this fails, and the user is then asked for the render's rate.
  const original = await new Asset(`ph://${assetId}`).getUri({ version: AssetUriVersion.ORIGINAL }).catch(() => uri);
  return new File(original);
}

/** Resolves with `{ file, name }`, or null if nothing was picked. */
export async function pickFromLibrary() {
  // Android's picker needs no permission, and gives the file as the camera saved it.
  if (Platform.OS === "ios" && !(await requestPermissionsAsync()).granted) throw denied("library_denied");
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["videos"],
    allowsEditing: false,
    shouldDownloadFromNetwork: true,
    preferredAssetRepresentationMode: "current",
  });
  return assets?.length ? { file: await originalOf(assets[0]), name: assets[0].fileName } : null;
}

export async function saveToLibrary(file) {
  if (!(await requestPermissionsAsync(true, [])).granted) throw denied("save_denied");
  await Asset.create(file.uri);
}
