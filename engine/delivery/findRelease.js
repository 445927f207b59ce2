// A ball leaves along the hand's path, and a fast bowler's leaves level or a little downward. So release comes just
// after the top of the wrist's path.
import { fitParabola, interpolate } from "../maths/fitting.js";
import { clamp, maxBy, mean } from "../maths/numbers.js";
import { ELBOWS, WRISTS } from "../pose/landmarks.js";
import { armAngle, between, frameGapMs, isOutside } from "./body.js";

// How far the arm turns between the wrist's highest point and release: the ball's downward angle, and the hand's lag.
const TURN_PAST_TOP = 14;
const TOP_ARC = 42;
const LEAST_CONFIDENCE = 0.25;

/** The poses through the swing in which the arm has moved on, with its angle. End-on, time stands in for the angle. */
function arcOf(poses, { side, direction, sideOn, upMs, downMs, spanMs }) {
  const arc = [];
  const margin = frameGapMs(poses, upMs);
  for (const pose of between(poses, upMs - margin, downMs + margin)) {
    const angle = sideOn ? armAngle(pose.points, side, direction) : 90 + (180 * (pose.ms - upMs)) / spanMs;
    const trusted = [WRISTS, ELBOWS].some((pair) => pose.points[pair[side]][2] >= LEAST_CONFIDENCE);
    if (trusted && !(angle <= arc.at(-1)?.angle))
      arc.push({ pose, angle, height: -pose.onGround(pose.points[WRISTS[side]])[1] });
  }
  return arc;
}

/** Returns release as { ms, errorMs }, and when the arm passed level on its way up. Either is missing if it was not seen. */
export function findRelease(poses, swing) {
  const arc = arcOf(poses, swing);
  const angles = arc.map(({ angle }) => angle);
  const msAt = (angle) =>
    interpolate(
      angles,
      arc.map(({ pose }) => pose.ms),
      angle,
    );
  const highest = arc.indexOf(maxBy(arc, ({ height }) => height));
  const top = arc.filter(({ angle }, i) => Math.abs(i - highest) <= 1 || Math.abs(angle - angles[highest]) <= TOP_ARC);
  if (top.length < 3) return {};

  const fit = fitParabola(
    top.map(({ angle }) => angle),
    top.map(({ height }) => height),
  );
  const topAngle = fit.acceleration < 0 ? clamp(fit.turnsAt, top[0].angle, top.at(-1).angle) : angles[highest];
  const releaseAngle = topAngle + TURN_PAST_TOP;
  const ms = msAt(releaseAngle);
  const [before, after] = [arc.findLast(({ pose }) => pose.ms <= ms), arc.find(({ pose }) => pose.ms >= ms)];
  const gapMs = after.pose.ms - before.pose.ms;
  const reached = releaseAngle <= angles.at(-1) + TURN_PAST_TOP / 2;
  if (!reached || gapMs > Math.max(0.35 * swing.spanMs, 1.5 * frameGapMs(poses, ms))) return {};

  const doubt = 1 - mean(top.map(({ pose }) => pose.points[WRISTS[swing.side]][2]));
  const release = { ms, errorMs: Math.hypot((0.025 + 0.05 * doubt) * swing.spanMs, gapMs / 8) };
  const levelPose = arc.find(({ angle }) => angle >= 90)?.pose;
  const sawLevel = swing.sideOn && angles[0] <= 90 && !isOutside(levelPose.points[WRISTS[swing.side]]);
  return { release, armLevel: sawLevel ? { ms: msAt(90), errorMs: 0.03 * swing.spanMs } : undefined };
}
