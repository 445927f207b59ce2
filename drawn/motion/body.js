import { clamp, cos, heading, move, place, RADIAN, scale, sin, UP, axes } from "../vector.js";

/** Lengths between joint centres for someone 1.8 m tall. Other statures scale speed and gravity instead. */
export const BODY = {
  stature: 1.8,
  leg: 0.88, // thigh and shank are half each
  hipHalfWidth: 0.09,
  trunk: 0.51,
  shoulderHalfWidth: 0.18,
  upperArm: 0.3,
  forearm: 0.27,
};

/** The heel and toe landmarks from the ankle, and their height over the ground when the shoe is flat on it. */
export const FOOT = { heel: [-0.055, -0.055, 0], toe: [0.17, -0.055, 0], sole: 0.028 };

/** The back leg is under the bowling arm. These are the signs of each side's z. */
export const SIDE = { back: 1, front: -1 };

/** Hip-to-ankle distance with the knee bent `flex` from straight, and the reverse. */
export const legSpan = (flex) => BODY.leg * cos(flex / 2);
export const flexFor = (span) => 2 * Math.acos(clamp(span / BODY.leg, 0, 1)) * RADIAN;

/** A foot's axes, with its toes `pitch` above level and turned out by `yaw`. */
export function footAxes(ankle, pitch, yaw) {
  const up = move(scale(UP, cos(pitch)), heading(yaw), -sin(pitch));
  return axes(ankle, up, move(scale(UP, sin(pitch)), heading(yaw), cos(pitch)));
}

/** Where the ankle is when a foot that lies flat at `spot` rocks onto its heel or its toe, neither of which slides. */
export function plantedAnkle({ spot, yaw }, pitch) {
  const pivot = pitch > 0 ? FOOT.heel : FOOT.toe;
  const flat = footAxes([spot[0], FOOT.sole - pivot[1], spot[2]], 0, yaw);
  return place(footAxes(place(flat, pivot), pitch, yaw), scale(pivot, -1));
}
