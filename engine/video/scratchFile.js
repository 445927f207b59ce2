import { randomUUID } from "node:crypto";
import { closeSync, ftruncateSync, openSync, unlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const READERS = 4;

/**
 * An empty temporary file with no name, which the system removes however this process ends.
 * `fd` reads and writes. Each of `readerFds` only reads, from a position of its own.
 */
export function openScratchFile() {
  const path = join(tmpdir(), `bowling-${randomUUID()}`);
  const fd = openSync(path, "wx+", 0o600);
  const readerFds = Array.from({ length: READERS }, () => openSync(path, "r"));
  unlinkSync(path);
  let open = true;
  function close() {
    if (!open) return;
    open = false;
    // Gives the space back now, even while children still hold the file.
    ftruncateSync(fd);
    for (const each of [fd, ...readerFds]) closeSync(each);
  }
  return { fd, readerFds, close };
}
