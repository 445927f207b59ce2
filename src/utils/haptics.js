import * as Haptics from "expo-haptics";

// A device with no motor rejects, and nothing depends on the buzz.
const buzz = (style) => void Haptics.impactAsync(style).catch(() => {});

export const lightTap = () => buzz(Haptics.ImpactFeedbackStyle.Light);
export const firmTap = () => buzz(Haptics.ImpactFeedbackStyle.Heavy);
