import { execFileSync } from "node:child_process";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const config = JSON.parse(execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { env }));
const { ios, android } = config._internal.modResults;

test("iOS is asked for the camera and the photo library only", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]);
});

test("Android is asked for neither the microphone nor the user's media", () => {
  const named = (removed) =>
    android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  expect(named(false)).toEqual(["CAMERA", "INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  // These two come from libraries' own manifests, so they have to be removed by name.
  expect(named(true)).toEqual(expect.arrayContaining(["RECORD_AUDIO", "ACTIVITY_RECOGNITION"]));
});
