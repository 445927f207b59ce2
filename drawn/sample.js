// Redraws the sample clip: node drawn/sample.js
import { fileURLToPath } from "node:url";
import { writeClip } from "./clip.js";
import { SAMPLE } from "./variations.js";

await writeClip(SAMPLE, fileURLToPath(new URL("../assets/sample/delivery.mp4", import.meta.url)));
