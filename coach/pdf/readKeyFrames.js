/** A map from each key frame's URL to the JPEG that `read(url)` gives. */
export async function readKeyFrames({ clips }, read) {
  const urls = clips.flatMap(({ keyFrames }) => keyFrames.map(({ imageUrl }) => imageUrl));
  return new Map(await Promise.all(urls.map(async (url) => [url, await read(url)])));
}
