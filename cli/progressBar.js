const CELLS = 24;
const CLEAR_LINE = "\r\x1b[K";

/** A one-line bar on a terminal. On anything else it writes nothing. */
export function progressBar(stream) {
  let shown = "";
  function draw(line) {
    if (!stream.isTTY || line === shown) return;
    shown = line;
    stream.write(CLEAR_LINE + line);
  }
  return {
    show(fraction, label) {
      const cells = "█".repeat(Math.floor(fraction * CELLS)).padEnd(CELLS, "░");
      draw(`${cells} ${String(Math.floor(fraction * 100)).padStart(3)}%  ${label}`);
    },
    clear: () => draw(""),
  };
}
