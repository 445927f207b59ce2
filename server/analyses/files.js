// Where an analysis's files are in the media store.

export const analysisFolder = (analysisId) => `analyses/${analysisId}`;
export const resultsFolder = (analysisId) => `${analysisFolder(analysisId)}/results`;

/** Each run of the engine writes to a folder of its own, so that no run can spoil another's files. */
export const runFolder = (analysisId, runId) => `${resultsFolder(analysisId)}/${runId}`;

/** A copy of the engine's analysis with `change` applied to each of its URLs. */
export function mapUrls(result, change) {
  const changed = (url) => (url ? change(url) : null);
  const clips = result.clips.map((clip) => ({
    ...clip,
    overlayUrl: changed(clip.overlayUrl),
    landmarksUrl: changed(clip.landmarksUrl),
    keyFrames: clip.keyFrames.map((frame) => ({ ...frame, imageUrl: changed(frame.imageUrl) })),
  }));
  return { ...result, clips };
}

export const urlsIn = ({ clips }) =>
  clips
    .flatMap((clip) => [clip.overlayUrl, clip.landmarksUrl, ...clip.keyFrames.map(({ imageUrl }) => imageUrl)])
    .filter(Boolean);
