import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import ort from "onnxruntime-node";
import { tfliteToOnnx } from "./tfliteToOnnx.js";

const LANDMARK_OUTPUTS = { landmarks: 0, presence: 1, heatMaps: 3 };
const MODELS = {
  detector: ["pose_solution_packed_assets.data", { boxes: 0, scores: 1 }],
  lite: ["pose_landmark_lite.tflite", LANDMARK_OUTPUTS],
  full: ["pose_landmark_full.tflite", LANDMARK_OUTPUTS],
  heavy: ["pose_landmark_heavy.tflite", LANDMARK_OUTPUTS],
};

export const modelPath = (name) => createRequire(import.meta.url).resolve(`@mediapipe/pose/${MODELS[name][0]}`);

/** Loads one of BlazePose's models on one thread. The result runs it on a square, planar RGB picture. */
export async function loadModel(name) {
  const onnx = tfliteToOnnx(await readFile(modelPath(name)), MODELS[name][1]);
  const session = await ort.InferenceSession.create(onnx, { intraOpNumThreads: 1, interOpNumThreads: 1 });
  return (picture) => {
    const size = Math.sqrt(picture.length / 3);
    return session.run({ picture: new ort.Tensor(picture, [1, 3, size, size]) });
  };
}
