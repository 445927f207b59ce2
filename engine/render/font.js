// One font, from npm, holds both scripts, so every machine draws the same.
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { openSync } from "fontkit";

const path = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf",
);
const font = openSync(path);
const widths = new Map();

export const FONT = {
  folder: dirname(path),
  family: font.familyName,
  // A subtitle's font size is the height of its whole line, not of its em.
  linePerEm: (font["OS/2"].winAscent + font["OS/2"].winDescent) / font.unitsPerEm,
};

export function textWidth(text, size) {
  if (!widths.has(text)) {
    // Word by word, since a run is shaped by the rules of its first script.
    const advance = text.split(/(?= )/).reduce((total, word) => total + font.layout(word).advanceWidth, 0);
    widths.set(text, advance / font.unitsPerEm);
  }
  return widths.get(text) * size;
}
