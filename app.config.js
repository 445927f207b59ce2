const { withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

// Android caps AsyncStorage at 6 MB in all, which years of sessions and cached results would pass.
const withRoomToStore = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: "200" },
    ];
    return gradle;
  });

// From Android 11 an app can open the phone's camera app only if its manifest says that it will look for one.
const withCameraAppVisible = (config) =>
  withAndroidManifest(config, (android) => {
    const name = "android.media.action.VIDEO_CAMERA";
    const { queries } = android.modResults.manifest;
    if (!JSON.stringify(queries).includes(name))
      queries.push({ intent: [{ action: [{ $: { "android:name": name } }] }] });
    return android;
  });

module.exports = ({ config }) => withCameraAppVisible(withRoomToStore(config));
