import { cross, dot, heading, RADIAN, UP } from "../vector.js";
import { fieldColour } from "./field.js";

/** Panorama columns to a pixel, so that a pan moves in half-pixel steps. */
const FINE = 2;

/**
 * Returns a function that paints the empty ground for a pan angle into an RGBA picture. A tripod's pan only slides the
 * view along a cylinder, so the ground is worked out once, as a panorama, and each frame is a look-up.
 */
export function createBackdrop(camera, { width, height }, panAngles, field) {
  const { rayThrough } = camera.viewAt(0);
  const ahead = heading(camera.facing);
  const across = cross(ahead, UP);
  const columnsPerRadian = camera.focal * FINE;
  const [columns, rows] = [new Int32Array(width * height), new Int32Array(width * height)];
  for (let pixel = 0; pixel < columns.length; pixel++) {
    const ray = rayThrough((pixel % width) + 0.5, Math.floor(pixel / width) + 0.5);
    columns[pixel] = Math.round(Math.atan2(dot(ray, across), dot(ray, ahead)) * columnsPerRadian);
    rows[pixel] = Math.round((ray[1] / Math.hypot(ray[0], ray[2])) * camera.focal);
  }

  const slide = (panAngle) => Math.round((panAngle / RADIAN) * columnsPerRadian);
  const extent = (values) => [Math.min, Math.max].map((pick) => values.reduce((a, b) => pick(a, b)));
  const [[left, right], [low, high], [leastSlide, mostSlide]] = [columns, rows, panAngles.map(slide)].map(extent);
  const firstColumn = left + leastSlide;
  const stride = right + mostSlide - firstColumn + 1;
  const panorama = new Uint8ClampedArray(stride * (high - low + 1) * 4);
  for (let at = 0; at < panorama.length / 4; at++) {
    const bearing = camera.facing / RADIAN + ((at % stride) + firstColumn) / columnsPerRadian;
    const colour = fieldColour(camera, bearing, (Math.floor(at / stride) + low) / camera.focal, field);
    for (let k = 0; k < 3; k++) panorama[at * 4 + k] = colour[k];
  }

  const source = new Uint32Array(panorama.buffer);
  const lookUp = columns.map((column, pixel) => (rows[pixel] - low) * stride + column - firstColumn);
  return (picture, panAngle) => {
    const target = new Uint32Array(picture.buffer);
    const shift = slide(panAngle);
    for (let pixel = 0; pixel < target.length; pixel++) target[pixel] = source[lookUp[pixel] + shift];
  };
}
