import { interpolate } from "../maths/fitting.js";

/** For each frame, how far the ground has moved in the picture since the start. Unmeasured stretches follow their neighbours. */
function groundOffsets({ camera = [], timesMs }) {
  const middles = camera.map(([from, to]) => (timesMs[from] + timesMs[to]) / 2);
  const speeds = [0, 1].map((axis) =>
    camera.map(([from, to, ...shift]) => shift[axis] / (timesMs[to] - timesMs[from])),
  );
  const offsets = [[0, 0]];
  for (let frame = 1, move = 0; frame < timesMs.length; frame++) {
    while (camera[move]?.[1] < frame) move++;
    const [ms, stepMs] = [timesMs[frame], timesMs[frame] - timesMs[frame - 1]];
    const speed = (axis) =>
      camera[move]?.[0] < frame ? speeds[axis][move] : (interpolate(middles, speeds[axis], ms) ?? 0);
    offsets.push(offsets[frame - 1].map((offset, axis) => offset + speed(axis) * stepMs));
  }
  return offsets;
}

/**
 * A track's skeletons as poses: { frame, ms, points, onGround, groundSeen }. Points are [x, y, confidence, scatter], and
 * `onGround(point)` takes the camera's movement out of one, which was measured there if `groundSeen`.
 * Repeated frames are left out, or a foot would seem to stop.
 */
export function posesOf(track) {
  const repeats = new Set(track.repeats);
  const offsets = groundOffsets(track);
  return track.frames.flatMap((landmarks, frame) => {
    if (!landmarks || repeats.has(frame)) return [];
    const points = landmarks.map((point, joint) => [...point, track.scatter?.[frame][joint] ?? 0]);
    const onGround = ([x, y]) => [x - offsets[frame][0], y - offsets[frame][1]];
    const groundSeen = !track.camera || track.camera.some(([from, to]) => from <= frame && frame <= to);
    return [{ frame, ms: track.timesMs[frame], points, onGround, groundSeen }];
  });
}
