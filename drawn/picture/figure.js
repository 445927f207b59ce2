import { clamp, cross, mix, move, place, scale, squareTo, sub, unit } from "../vector.js";
import { BALL_LEATHER, STUMP_WOOD } from "./kits.js";

// Every shape is a tube: a run of oval rings under one texture. A profile lists the rings as
// [position along the part, half depth, half width, shift toward the front].
const ARM = [
  [-0.19, 0.004, 0.004],
  [-0.13, 0.038, 0.036],
  [0, 0.058, 0.054],
  [0.25, 0.058, 0.052],
  [0.53, 0.054, 0.049],
  [0.56, 0.048, 0.043],
  [0.85, 0.041, 0.039],
  [1, 0.039, 0.038],
  [1.15, 0.042, 0.039],
  [1.35, 0.042, 0.037],
  [1.75, 0.029, 0.025],
  [2.03, 0.026, 0.02],
];
const THIGH = [
  [-0.22, 0.01, 0.01, -0.01],
  [-0.15, 0.065, 0.055, -0.01],
  [0, 0.098, 0.082, -0.008],
  [0.25, 0.096, 0.084],
  [0.55, 0.085, 0.076],
  [0.7, 0.078, 0.07],
];
const TROUSER_LEG = [
  ...THIGH,
  [0.88, 0.066, 0.062],
  [1, 0.063, 0.059],
  [1.12, 0.061, 0.057],
  [1.35, 0.064, 0.057, -0.006],
  [1.7, 0.05, 0.046],
  [1.93, 0.044, 0.041],
  [2.02, 0.034, 0.032],
];
const BARE_LEG = [
  ...THIGH,
  [0.73, 0.068, 0.063],
  [0.88, 0.058, 0.055],
  [1, 0.055, 0.052],
  [1.12, 0.052, 0.049],
  [1.35, 0.06, 0.054, -0.01],
  [1.7, 0.038, 0.035, -0.002],
  [2.04, 0.033, 0.03],
];
// From the collar (1 is the line of the shoulders) to below the hips (0).
const TORSO = [
  [1.16, 0.055, 0.056],
  [1.1, 0.07, 0.115, -0.008],
  [1.02, 0.09, 0.185, -0.004],
  [0.88, 0.115, 0.182, 0.004],
  [0.7, 0.122, 0.17, 0.008],
  [0.45, 0.108, 0.152, 0.006],
  [0.2, 0.112, 0.16],
  [0.14, 0.112, 0.163, -0.004],
  [0, 0.122, 0.174, -0.014],
  [-0.13, 0.1, 0.15, -0.016],
  [-0.21, 0.02, 0.04],
];
// These run down their part's own up axis, in metres.
const HEAD = [
  [0.122, 0.004, 0.004, -0.006],
  [0.11, 0.052, 0.04, -0.004],
  [0.085, 0.084, 0.065, -0.002],
  [0.05, 0.1, 0.078, -0.003],
  [0.01, 0.098, 0.078, -0.005],
  [-0.03, 0.092, 0.073, 0.003],
  [-0.065, 0.078, 0.064, 0.016],
  [-0.098, 0.055, 0.048, 0.036],
  [-0.116, 0.01, 0.01, 0.062],
];
const NOSE = [
  [0.025, 0.003, 0.004, 0.088],
  [-0.025, 0.022, 0.015, 0.096],
  [-0.04, 0.006, 0.012, 0.094],
];
const HAND = [
  [-0.01, 0.024, 0.019],
  [0.04, 0.04, 0.021, 0.004],
  [0.09, 0.043, 0.024],
  [0.135, 0.034, 0.02, -0.006],
  [0.16, 0.008, 0.006, -0.012],
];
// From heel to toe; the shoe's "front" is its top.
const SHOE = [
  [-0.083, 0.012, 0.01, -0.052],
  [-0.072, 0.04, 0.03, -0.04],
  [-0.04, 0.05, 0.039, -0.033],
  [0.02, 0.052, 0.042, -0.031],
  [0.08, 0.037, 0.048, -0.046],
  [0.14, 0.028, 0.046, -0.055],
  [0.18, 0.022, 0.032, -0.057],
  [0.198, 0.004, 0.008, -0.056],
];
const oval = (along, depth, width) =>
  [-1, -0.75, 0, 0.75, 1].map((s) => [s * along, ...[depth, width].map((r) => r * Math.sqrt(1.01 - s * s))]);
const post = (height, radius) => [0, height].map((s) => [s, radius, radius]);
const [EAR, BALL, NECK, STUMP] = [
  oval(0.03, 0.017, 0.009),
  oval(0.038, 0.038, 0.038),
  post(1, 0.053),
  post(0.71, 0.02),
];

/** `axesAt(position)` gives the centre of the ring there, and the directions of its front and side. */
function tube(profile, texture, axesAt) {
  const [first, last] = [profile[0][0], profile.at(-1)[0]];
  const rings = profile.map(([position, depth, width, shift = 0]) => {
    const { origin, forward, side } = axesAt(position);
    const v = (position - first) / (last - first);
    return { centre: move(origin, forward, shift), front: scale(forward, depth), side: scale(side, width), v };
  });
  return { rings, texture };
}

const rigid = (profile, texture, part) =>
  tube(profile, texture, (position) => ({ ...part, origin: move(part.origin, part.up, position) }));

/** Two bones in one skin: position 0 is the first joint, 1 the middle one and 2 the last. */
function limb(profile, texture, [root, middle, end], hinge) {
  const [upper, lower] = [unit(sub(middle, root)), unit(sub(end, middle))];
  return tube(profile, texture, (position) => {
    const along = unit(mix(upper, lower, clamp((position - 0.8) / 0.4, 0, 1)));
    const side = squareTo(hinge, along);
    const origin = position <= 1 ? mix(root, middle, position) : mix(middle, end, position - 1);
    return { origin, side, forward: cross(side, along) };
  });
}

const between = (profile, texture, from, to) =>
  tube(profile, texture, (position) => {
    const blend = (name) => unit(mix(from[name], to[name], clamp(position, 0, 1)));
    return { origin: mix(from.origin, to.origin, position), forward: blend("forward"), side: blend("side") };
  });

/** The tubes that make a person. */
export function figureTubes({ pelvis, chest, head, arms, legs }, kit) {
  return [
    between(TORSO, kit.torso, pelvis, chest),
    between(NECK, kit.skin, chest, { ...head, origin: place(head, [-0.018, -0.03, 0]) }),
    rigid(HEAD, kit.head, head),
    rigid(NOSE, kit.skin, head),
    ...[-1, 1].map((side) => rigid(EAR, kit.skin, { ...head, origin: place(head, [-0.005, -0.005, side * 0.078]) })),
    ...Object.values(arms).flatMap(({ shoulder, elbow, wrist, hinge, hand }) => [
      limb(ARM, kit.arm, [shoulder, elbow, wrist], hinge),
      rigid(HAND, kit.skin, hand),
    ]),
    ...Object.values(legs).flatMap(({ hip, knee, ankle, hinge, foot }) => [
      limb(kit.shorts ? BARE_LEG : TROUSER_LEG, kit.leg, [hip, knee, ankle], hinge),
      rigid(SHOE, kit.shoe, { ...foot, up: foot.forward, forward: foot.up }),
    ]),
  ];
}

const upright = (origin) => ({ origin, forward: [1, 0, 0], up: [0, 1, 0], side: [0, 0, 1] });
export const ballTube = (centre) => rigid(BALL, BALL_LEATHER, upright(centre));
export const stumpTubes = ([x, , z]) => [-0.1, 0, 0.1].map((gap) => rigid(STUMP, STUMP_WOOD, upright([x, 0, z + gap])));

export const moved = (tubes, offset) =>
  tubes.map(({ rings, texture }) => ({
    texture,
    rings: rings.map((ring) => ({ ...ring, centre: move(ring.centre, offset, 1) })),
  }));
