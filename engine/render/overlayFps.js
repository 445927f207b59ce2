import { clamp } from "../maths/numbers.js";

/** A quarter of real speed, within what screens can play. Overlay frame n is always source frame n. */
export const overlayFpsFor = (captureFps) => clamp(Math.round(captureFps / 4), 10, 60);
