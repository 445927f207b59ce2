import { randomUUID } from "node:crypto";
import { access, mkdir, open, readdir, rename, rm, stat, statfs } from "node:fs/promises";
import path from "node:path";
import { notFound } from "../http/errors.js";
import { removeLeftovers } from "./leftovers.js";

export async function openFolderStore({ dataDir, MIN_FREE_DISK_MB }) {
  const root = path.join(dataDir, "media");
  const incoming = path.join(dataDir, "incoming");
  for (const folder of [root, incoming]) await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key) => path.join(root, key);

  /** The embedded database shares this disk and stops for good when it fills, so media never takes the last of it. */
  async function requireRoom(size) {
    const { bavail, bsize } = await statfs(root);
    if (bavail * bsize - size < MIN_FREE_DISK_MB * 2 ** 20) {
      throw Object.assign(new Error("The data folder's disk is down to MIN_FREE_DISK_MB"), { code: "ENOSPC" });
    }
  }

  /** A file that is missing from a store that is itself missing has not been deleted. */
  async function missing(error) {
    if (error.code !== "ENOENT") throw error;
    await access(root);
    throw notFound("file");
  }

  return {
    async write(key, stream, size) {
      await requireRoom(size);
      const draft = path.join(incoming, randomUUID());
      const file = await open(draft, "wx");
      try {
        await file.writeFile(stream);
        await file.sync();
        await mkdir(path.dirname(pathOf(key)), { recursive: true });
        await rename(draft, pathOf(key));
      } finally {
        await file.close();
        await rm(draft, { force: true });
      }
    },

    read: (key, range) => open(pathOf(key)).then((file) => file.createReadStream(range), missing),

    size: (key) => stat(pathOf(key)).then(({ size }) => size, missing),

    async list(folder) {
      const entries = await readdir(pathOf(folder), { recursive: true, withFileTypes: true }).catch((error) => {
        if (error.code === "ENOENT") return [];
        throw error;
      });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(root, path.join(entry.parentPath, entry.name)));
    },

    remove: (key) => rm(pathOf(key), { recursive: true, force: true }),

    check: () => access(root),

    sweep: () => removeLeftovers(incoming),
  };
}
