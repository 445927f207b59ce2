import { standingSkeleton } from "../motion/bowler.js";
import { heading, move, unit, UP } from "../vector.js";
import { createBackdrop } from "./backdrop.js";
import { ballTube, figureTubes, moved, stumpTubes } from "./figure.js";
import { createFilm } from "./film.js";
import { dress } from "./kits.js";
import { litTriangles, shadowTriangles } from "./mesh.js";

/** Each exposure's shift within the pixel, and its place in the time that the shutter is open. */
const EXPOSURES = [
  [-0.125, -0.375, -0.375],
  [0.375, -0.125, 0.125],
  [0.125, 0.375, -0.125],
  [-0.375, 0.125, 0.375],
];
const SHADOW_OPACITY = 0.36;

/** Returns a function that paints a frame of the scene, as RGBA bytes. */
export function createPainter({ options, bowler, camera, runs, awayFromCamera, frameCount }) {
  const { width, height, fps, blur } = options;
  const stumps = [0.3, 0, awayFromCamera * 0.75];
  const panAngles = Array.from({ length: frameCount }, (_, frame) => camera.panAt(frame / fps));
  const paintBackdrop = createBackdrop(camera, options, panAngles, { seed: options.scenery * 100, stumps });
  const film = createFilm(width, height);
  const toSun = unit(move(heading(camera.facing + 140), UP, 1.1));
  const kit = dress(options.kit);
  const umpire = () => moved(figureTubes(standingSkeleton(), dress("umpire")), [-1.4, 0, awayFromCamera * 1.3]);
  const fixtures = [...stumpTubes(stumps), ...(options.bystander ? umpire() : [])];

  function runTubes(run, seconds, project) {
    const time = run.timeAt(seconds);
    const skeleton = bowler.skeletonAt(time);
    const [x, , depth] = project(move(skeleton.pelvis.origin, run.offset, 1));
    const nearPicture = depth > 1 && Math.abs(x - width / 2) < width / 2 + (3 * camera.focal) / depth;
    const ball = bowler.ballAt(time);
    return nearPicture ? moved([...figureTubes(skeleton, kit), ...(ball ? [ballTube(ball)] : [])], run.offset) : [];
  }

  function expose(seconds, trianglesOf, shiftX, shiftY) {
    const { project } = camera.viewAt(camera.panAt(seconds));
    for (const tube of [...fixtures, ...runs.flatMap((run) => runTubes(run, seconds, project))]) {
      trianglesOf(tube, project, toSun, (a, b, c) => film.triangle(a, b, c, tube.texture, shiftX, shiftY));
    }
    film.endExposure();
  }

  return (frame) => {
    const picture = new Uint8ClampedArray(width * height * 4);
    paintBackdrop(picture, panAngles[frame]);
    expose(frame / fps, shadowTriangles, 0, 0);
    film.developOnto(picture, SHADOW_OPACITY);
    for (const [x, y, when] of EXPOSURES) expose((frame + when * blur) / fps, litTriangles, x, y);
    film.developOnto(picture);
    return picture;
  };
}
