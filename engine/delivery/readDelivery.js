// From a track to its moments and measurements. Pure, so a corrected moment is measured again without any video.
import { range } from "../maths/numbers.js";
import { HEELS, SHOULDERS, TOES, WRISTS } from "../pose/landmarks.js";
import { frameGapMs, legJoints, nearestPose } from "./body.js";
import { checkCamera } from "./checkCamera.js";
import { checkClock, stretchFor } from "./checkClock.js";
import { findDelivery } from "./findDelivery.js";
import { measureAngles } from "./measureAngles.js";
import { measureSteps } from "./measureSteps.js";
import { posesOf } from "./posesOf.js";
import { rowsFor } from "./rows.js";
import { isTrackingOk } from "./trackingQuality.js";

const ARMS = ["left", "right"];

function problemWith(poses, camera, trackingOk) {
  if (!poses.length) return "no_bowler";
  if (camera?.wrongView) return camera.wrongView;
  if (!trackingOk) return "poor_tracking";
  if (!camera) return "no_delivery";
  return camera.notSquare ? "not_square" : null;
}

/** A track with its poses, and the delivery that the tracker studied: null if it saw none. */
function sceneOf(track) {
  const poses = posesOf(track);
  return { track, poses, found: track.deliveryFrame === null ? null : findDelivery(poses, track.deliveryFrame) };
}

/** Moments are found by how fast feet and arm move, so a clip whose rate is far out is read at a bowler's usual pace. */
function atUsualPace(scene) {
  const stretch = scene.found ? stretchFor(scene.found.swing) : 1;
  if (stretch === 1) return scene;
  return sceneOf({ ...scene.track, timesMs: scene.track.timesMs.map((ms) => ms * stretch) });
}

/** Gives each instant its frame and that frame's pose, with the user's corrections in place of what was found. */
function placeInstants(instants, corrections, poses, track) {
  const place = (name, found) => {
    const frame = corrections[name];
    if (frame === undefined || frame === null) {
      const pose = found.unseen ? undefined : nearestPose(poses, found.ms);
      return { ...found, pose, frame: pose?.frame };
    }
    const ms = track.timesMs[frame];
    const pose = track.frames[frame] && poses.findLast((shown) => shown.frame <= frame);
    return { ms, errorMs: Math.hypot(3, frameGapMs(poses, ms) / 2), pose, frame };
  };
  return Object.fromEntries(Object.entries(instants).map(([name, found]) => [name, place(name, found)]));
}

/** An angle for each frame through the delivery, where the heavy model looked, and null elsewhere. */
function seriesOf(track, poses, { swing, instants }, angleIn) {
  const times = Object.values(instants).flatMap(({ ms }) => ms ?? []);
  const fromMs = Math.min(swing.upMs - swing.spanMs, ...times) - swing.spanMs / 4;
  const toMs = Math.max(swing.downMs, instants.release.ms ?? 0);
  const values = track.frames.map(() => null);
  poses.forEach((pose, i) => {
    if (pose.ms < fromMs || pose.ms > toMs) return;
    const value = angleIn(pose);
    const lastRepeat = (poses[i + 1]?.frame ?? values.length) - 1;
    for (const frame of range(pose.frame, lastRepeat)) if (track.frames[frame]) values[frame] = value;
  });
  return values;
}

const jointsFor = (side) => ({
  frontLeg: legJoints(1 - side),
  backLeg: legJoints(side),
  arm: [SHOULDERS[side], WRISTS[side]],
  frontFoot: [HEELS[1 - side], TOES[1 - side]],
});

/**
 * Measures one clip's track. `arm` is the profile's setting, which only ever causes a notice: the bowling arm and the
 * front leg are found from the movement. `corrections` maps a moment to the frame that the user chose for it.
 */
export function readDelivery(storedTrack, { view, arm, corrections = {} }) {
  const asTimed = sceneOf(storedTrack);
  const { track, poses, found } = atUsualPace(asTimed);
  const trackingOk = isTrackingOk(track.frames);
  const camera = found && checkCamera(poses, found, track, view);
  const problem = problemWith(poses, camera, trackingOk);
  const side = found?.swing.side ?? Math.abs(ARMS.indexOf(arm));
  const none = track.frames.map(() => null);
  const reading = {
    trackingOk,
    problem,
    arm: ARMS[side],
    direction: found?.swing.direction ?? 1,
    joints: jointsFor(side),
  };
  if (problem) {
    const rows = rowsFor(view, {}, () => ({ reasonCode: problem }));
    return { ...reading, notices: [], moments: {}, rows, series: { frontKnee: none, trunk: none, arm: none } };
  }

  const delivery = { ...found, instants: placeInstants(found.instants, corrections, poses, track) };
  const { results, liveAngle } = measureAngles(poses, delivery, camera);
  if (view === "side") Object.assign(results, measureSteps(poses, delivery, camera, checkClock(asTimed)));
  const seen = Object.entries(delivery.instants).filter(([name, { unseen }]) => !unseen && name !== "armLevel");
  const moments = Object.fromEntries(seen.map(([name, { frame }]) => [name, frame]));
  const series = (name) =>
    view === "side" || name === "trunk" ? seriesOf(track, poses, delivery, (pose) => liveAngle(name, pose)) : none;
  return {
    ...reading,
    notices: [track.secondDelivery && "two_deliveries", arm && arm !== reading.arm && "arm_differs"].filter(Boolean),
    moments,
    rows: rowsFor(view, moments, (code) => results[code]),
    series: { frontKnee: series("frontKnee"), trunk: series("trunk"), arm: series("arm") },
  };
}
