// A pose is { frame, ms, points, onGround, groundSeen }. Points are [x, y, confidence, scatter]. `onGround(point)` takes
// the camera's movement out of one, and `groundSeen` says whether that movement was measured or only carried over.
import { interpolate } from "../maths/fitting.js";

/** For each frame, how far the ground has moved in the picture since the start. Unmeasured stretches follow their neighbours. */
function groundOffsets(moves, timesMs) {
  const middles = moves.map(([from, to]) => (timesMs[from] + timesMs[to]) / 2);
  const speeds = [0, 1].map((axis) => moves.map(([from, to, ...shift]) => shift[axis] / (timesMs[to] - timesMs[from])));
  const offsets = [{ offset: [0, 0], groundSeen: true }];
  for (let frame = 1, move = 0; frame < timesMs.length; frame++) {
    while (moves[move]?.[1] < frame) move++;
    const groundSeen = moves[move]?.[0] < frame;
    const speed = (axis) =>
      groundSeen ? speeds[axis][move] : (interpolate(middles, speeds[axis], timesMs[frame]) ?? 0);
    const stepMs = timesMs[frame] - timesMs[frame - 1];
    offsets.push({ offset: offsets[frame - 1].offset.map((value, axis) => value + speed(axis) * stepMs), groundSeen });
  }
  return offsets;
}

/** Adds the ground to { frame, ms, points }. `moves` are the ground's moves in the picture, as [from, to, dx, dy]. */
export function groundedPoses(poses, moves, timesMs) {
  const offsets = groundOffsets(moves, timesMs);
  return poses.map((pose) => {
    const { offset, groundSeen } = offsets[pose.frame];
    return { ...pose, groundSeen, onGround: ([x, y]) => [x - offset[0], y - offset[1]] };
  });
}

/** A stored track's poses. Repeated frames are left out, or a foot would seem to stop. */
export function posesOf({ frames, scatter, repeats, camera, timesMs }) {
  const repeated = new Set(repeats);
  const poses = frames.flatMap((landmarks, frame) => {
    if (!landmarks || repeated.has(frame)) return [];
    return [
      { frame, ms: timesMs[frame], points: landmarks.map((point, joint) => [...point, scatter?.[frame][joint] ?? 0]) },
    ];
  });
  return groundedPoses(poses, camera ?? [], timesMs);
}
