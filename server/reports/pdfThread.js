import { Piscina } from "piscina";

/** Makes PDFs in turn on a thread of their own, so that no other request waits for one. It starts with the first. */
export function openPdfThread() {
  const pool = new Piscina({
    filename: new URL("../../coach/pdf/reportPdf.js", import.meta.url).href,
    name: "reportPdf",
    minThreads: 0,
    maxThreads: 1,
    // The thread remembers the words that it has shaped.
    idleTimeout: Infinity,
    // Left alone, it keeps hundreds of megabytes of garbage.
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 },
  });
  return { make: (report) => pool.run(report), close: () => pool.destroy() };
}
