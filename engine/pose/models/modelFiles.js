// The models come from npm as TensorFlow Lite files. They are converted once and kept in the user's cache folder,
// because ONNX Runtime loads a file in half the time and two thirds of the memory that it needs for a buffer.
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import envPaths from "env-paths";

const require = createRequire(import.meta.url);

// Raise this whenever the conversion's output changes.
const CONVERSION = 1;
const LANDMARK_OUTPUTS = { landmarks: 0, presence: 1, heatMaps: 3 };
const MODELS = {
  detector: ["pose_solution_packed_assets.data", { boxes: 0, scores: 1 }],
  full: ["pose_landmark_full.tflite", LANDMARK_OUTPUTS],
  lite: ["pose_landmark_lite.tflite", LANDMARK_OUTPUTS],
  heavy: ["pose_landmark_heavy.tflite", LANDMARK_OUTPUTS],
};

const tflitePath = (name) => require.resolve(`@mediapipe/pose/${MODELS[name][0]}`);

/** Each model's ONNX file by name, converted now if it is not there yet. */
export async function modelFiles() {
  const { version } = require("@mediapipe/pose/package.json");
  const folder = join(envPaths("cricket-bowling-analysis", { suffix: "" }).cache, `models-${version}-${CONVERSION}`);
  const files = Object.fromEntries(Object.keys(MODELS).map((name) => [name, join(folder, `${name}.onnx`)]));
  for (const [name, file] of Object.entries(files)) {
    if (existsSync(file)) continue;
    const { tfliteToOnnx } = await import("./tfliteToOnnx.js");
    await mkdir(folder, { recursive: true });
    // Another analysis may be converting too, so the file appears whole or not at all.
    const partial = `${file}.${process.pid}`;
    await writeFile(partial, tfliteToOnnx(await readFile(tflitePath(name)), MODELS[name][1]), { flush: true });
    await rename(partial, file);
  }
  return files;
}
