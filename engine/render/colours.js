// Colours are [red, green, blue], from 0 to 255.
import { GROUP_COLOURS } from "../../rules/measurementList.js";
import { clamp } from "../maths/numbers.js";

export const WHITE = [255, 255, 255];
export const INK = [28, 28, 30];
export const MOMENT_COLOUR = [88, 86, 214];

const WCAG_AA_CONTRAST = 4.5;

export const groupColour = (group) => [...Buffer.from(GROUP_COLOURS[group].slice(1), "hex")];

function contrastWithWhite(colour) {
  const [red, green, blue] = colour.map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

/** The same hue, darkened just enough for white text to be read on it in sunlight. */
export function behindWhiteText(colour) {
  return contrastWithWhite(colour) >= WCAG_AA_CONTRAST ? colour : behindWhiteText(colour.map((c) => c * 0.96));
}

/** The colour to ask for so that this one shows: ffmpeg 5.1 draws subtitles as BT.601, even on BT.709 video. */
export function forBt709Video([red, green, blue]) {
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const [cb, cr] = [(blue - luma) / 1.8556, (red - luma) / 1.5748];
  return [luma + 1.402 * cr, luma - 0.344136 * cb - 0.714136 * cr, luma + 1.772 * cb].map((c) => clamp(c, 0, 255));
}
