// Only iOS records through VisionCamera, so Android builds leave it and its two companions out.
const IOS_ONLY = ["react-native-vision-camera", "react-native-nitro-image", "react-native-nitro-modules"];

module.exports = { dependencies: Object.fromEntries(IOS_ONLY.map((name) => [name, { platforms: { android: null } }])) };
