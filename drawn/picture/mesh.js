import { cross, dot, move, sub, unit } from "../vector.js";

const SEGMENTS = 12;
const ROUND = Array.from({ length: SEGMENTS + 1 }, (_, i) => {
  const angle = (i / SEGMENTS - 0.5) * 2 * Math.PI;
  return [Math.cos(angle), Math.sin(angle)];
});

const ringPoints = ({ centre, front, side }) => ROUND.map(([c, s]) => move(move(centre, front, c), side, s));

function eachTriangle(grid, draw) {
  if (grid.some((ring) => ring[0][2] < 0.5)) return; // at or behind the lens
  for (let r = 1; r < grid.length; r++) {
    for (let i = 1; i <= SEGMENTS; i++) {
      draw(grid[r - 1][i - 1], grid[r - 1][i], grid[r][i]);
      draw(grid[r - 1][i - 1], grid[r][i], grid[r][i - 1]);
    }
  }
}

/** Calls `draw` with each of a tube's triangles, whose corners are `[x, y, depth, u, v, light]`. */
export function litTriangles({ rings }, project, toSun, draw) {
  const points = rings.map(ringPoints);
  const grid = points.map((ring, r) =>
    ring.map((point, i) => {
      const round = sub(ring[(i % SEGMENTS) + 1], ring[(i || SEGMENTS) - 1]);
      const along = sub((points[r + 1] ?? ring)[i], (points[r - 1] ?? ring)[i]);
      const normal = unit(cross(round, along));
      const outward = Math.sign(dot(normal, sub(point, rings[r].centre)));
      const light = 0.5 + 0.1 * outward * normal[1] + 0.6 * Math.max(0, outward * dot(normal, toSun));
      const [x, y, depth] = project(point);
      return [x, y, depth, i / SEGMENTS, rings[r].v, light];
    }),
  );
  eachTriangle(grid, draw);
}

/** Calls `draw` with each triangle of a tube's shadow on the ground. */
export function shadowTriangles({ rings }, project, toSun, draw) {
  const cast = (point) => [...project(move(point, toSun, -point[1] / toSun[1])), 0, 0, 0];
  eachTriangle(
    rings.map((ring) => ringPoints(ring).map(cast)),
    draw,
  );
}
