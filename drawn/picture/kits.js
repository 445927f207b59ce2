import { createCanvas } from "@napi-rs/canvas";
import { seeded } from "../random.js";

const KITS = {
  club: { shirt: "#1d5fc4", trim: "#ffd23f", legs: "#18233f", skin: "#b97f58", shoes: "#f4f4f0" },
  whites: { shirt: "#f3f0e6", trim: "#1f5138", legs: "#ebe7da", skin: "#8d5a3b", shoes: "#fafafa" },
  training: { shirt: "#d6372f", trim: "#ffffff", legs: "#23252b", skin: "#c8926b", shoes: "#e8ecf2", shorts: true },
  dark: { shirt: "#24262c", trim: "#8d939e", legs: "#1c1d22", skin: "#6f452c", shoes: "#dcdcdc" },
  yellow: { shirt: "#f2c21b", trim: "#14532d", legs: "#27406e", skin: "#e0ac8a", shoes: "#ff7a2f", shorts: true },
  umpire: { shirt: "#f5f5f5", trim: "#d8d8d8", legs: "#17171a", skin: "#a87250", shoes: "#eeeeee" },
};
export const BOWLER_KITS = Object.keys(KITS).filter((name) => name !== "umpire");

export const TEXTURE_SIZE = 128;
const HAIR = "#1b1411";

/**
 * A part's skin, painted on a unit square: x goes round the part with its front at 0.5, and y runs along it from its
 * first ring to its last.
 */
function texture(colour, paint = () => {}) {
  const context = createCanvas(TEXTURE_SIZE, TEXTURE_SIZE).getContext("2d");
  context.scale(TEXTURE_SIZE, TEXTURE_SIZE);
  const filled =
    (trace) =>
    (fill, ...numbers) => {
      context.fillStyle = fill;
      context.beginPath();
      trace(...numbers);
      context.fill();
    };
  const box = filled((left, top, right, bottom) => context.rect(left, top, right - left, bottom - top));
  const oval = filled((x, y, across, along, turn = 0) => context.ellipse(x, y, across, along, turn, 0, 2 * Math.PI));
  const creases = (top, bottom) => {
    const { between } = seeded(7);
    for (let i = 0; i < 46; i++) {
      const shade = i % 2 ? "rgba(0,0,0,0.10)" : "rgba(255,255,255,0.05)";
      oval(shade, between(0, 1), between(top, bottom), between(0.06, 0.18), 0.009, between(-0.6, 0.6));
    }
  };
  box(colour, 0, 0, 1, 1);
  paint({ box, oval, creases });
  return context.getImageData(0, 0, TEXTURE_SIZE, TEXTURE_SIZE).data;
}

function paintFace({ box, oval }) {
  oval("rgba(30,20,15,0.3)", 0.5, 0.95, 0.24, 0.16);
  box(HAIR, 0, 0, 1, 0.25);
  for (const side of [-1, 1]) {
    const x = (fromFront) => 0.5 + side * fromFront;
    oval(HAIR, x(0.5), 0.3, 0.25, 0.42);
    oval(HAIR, x(0.27), 0.24, 0.12, 0.2);
    oval(HAIR, x(0.205), 0.42, 0.018, 0.14);
    oval("rgba(40,20,10,0.28)", x(0.07), 0.44, 0.052, 0.05);
    oval(HAIR, x(0.072), 0.385, 0.046, 0.016);
    oval("#efe9e2", x(0.07), 0.455, 0.03, 0.018);
    oval("#1a100b", x(0.066), 0.455, 0.016, 0.021);
  }
  oval("#7d3b35", 0.5, 0.765, 0.06, 0.024);
  oval("#3a1714", 0.5, 0.765, 0.055, 0.007);
}

/** The textures for each part of a figure in the named kit. */
export function dress(name) {
  if (!KITS[name]) throw new Error(`Unknown kit: ${name}`);
  const { shirt, trim, legs, skin, shoes, shorts = false } = KITS[name];
  return {
    shorts,
    skin: texture(skin),
    head: texture(skin, paintFace),
    torso: texture(shirt, ({ box, oval, creases }) => {
      for (const x of [0.25, 0.75]) box(trim, x - 0.012, 0.3, x + 0.012, 0.74);
      box(trim, 0, 0, 1, 0.035);
      oval(trim, 0.5, 0.03, 0.04, 0.08);
      oval(skin, 0.5, 0.02, 0.025, 0.06);
      oval(trim, 0.42, 0.25, 0.02, 0.03);
      // An 8 reads the same in the mirror that makes a left-armer.
      for (const x of [0, 1]) {
        for (const y of [0.29, 0.39]) oval(trim, x, y, 0.052, 0.062);
        for (const y of [0.29, 0.39]) oval(shirt, x, y, 0.024, 0.03);
      }
      box(legs, 0, 0.74, 1, 1);
      box("rgba(0,0,0,0.3)", 0, 0.74, 1, 0.755);
      creases(0.35, 0.95);
    }),
    arm: texture(skin, ({ box }) => {
      box(shirt, 0, 0, 1, 0.33);
      box(trim, 0, 0.31, 1, 0.335);
      box("rgba(0,0,0,0.2)", 0, 0.335, 1, 0.355);
    }),
    leg: texture(legs, ({ box, creases }) => {
      for (const x of [0.25, 0.75]) box(trim, x - 0.012, 0.12, x + 0.012, 0.97);
      creases(0.1, 0.95);
      if (!shorts) return;
      box(skin, 0, 0.42, 1, 1);
      box("rgba(0,0,0,0.25)", 0, 0.42, 1, 0.44);
      box("#f1f1f1", 0, 0.89, 1, 1);
    }),
    shoe: texture(shoes, ({ box, oval }) => {
      for (const x of [0, 1]) box("#55595f", x - 0.17, 0, x + 0.17, 1);
      for (const x of [0.3, 0.7]) oval(shirt, x, 0.42, 0.025, 0.17, x < 0.5 ? 0.35 : -0.35);
      for (const y of [0.48, 0.56, 0.64]) box("#8b8f96", 0.44, y, 0.56, y + 0.025);
    }),
  };
}

export const BALL_LEATHER = texture("#c4161c");
export const STUMP_WOOD = texture("#ead9ae");
