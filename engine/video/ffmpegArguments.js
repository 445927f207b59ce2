import { resolve } from "node:path";

/**
 * The arguments that open a user's file. Only containers that hold their own pictures are allowed, so a playlist or a
 * script cannot make ffmpeg open anything else, and "file:" keeps a name from being read as an option or a protocol.
 */
export function sourceInput(path) {
  return ["-protocol_whitelist", "file", "-format_whitelist", "mov,matroska,avi,mpegts", "-i", `file:${resolve(path)}`];
}

/** The arguments that say an input is raw yuv420p frames of this size. */
export function rawFormat({ width, height }, fps = 1) {
  // The queue gives ffmpeg 5.1 a thread for reading. Without one, frames and the subtitle renderer's cache share a heap,
  // which fragments and grows by a frame for each frame drawn.
  const format = ["-f", "rawvideo", "-pix_fmt", "yuv420p", "-s", `${width}x${height}`, "-framerate", fps];
  return ["-thread_queue_size", 4, ...format];
}

/** A filter that reports each frame that passes it, with its timestamp in microseconds; `frameReports` reads them. */
export const REPORT_FRAMES = String.raw`settb=AVTB,metadata=add:key=seen:value=1,metadata=print:key=seen:direct=1:file='pipe\:3'`;

export const frameReports = (onFrame) => (line) => {
  const report = /^frame:\d+\s+pts:(\S+)/.exec(line);
  if (report) onFrame(Number(report[1]) / 1000);
};
