import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { freePorts } from "./freePorts.js";
import { waitFor } from "./waitFor.js";

/** For `test`'s options. */
export const needsSeaweed = {
  skip: Boolean(spawnSync("weed", ["version"]).error) && "put SeaweedFS's weed on PATH to run this",
};

const PARTS = ["s3", "master", "volume", "filer"];
const PORT_OPTIONS = PARTS.flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);
const FIRST_BUCKET = "media";
const credentials = { accessKeyId: "test-key", secretAccessKey: "test-secret" };

/** Runs SeaweedFS on loopback, with one empty bucket. `env` points a server at it. `stop` and `start` keep its data. */
export async function startSeaweed() {
  const folder = await mkdtemp(path.join(tmpdir(), "bowling-weed-"));
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = credentials;
  const identities = [
    { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin", "Read", "Write", "List"] },
  ];
  await writeFile(path.join(folder, "s3.json"), JSON.stringify({ identities }));
  const ports = await freePorts(PORT_OPTIONS.length);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const s3 = new S3({ endpoint, region: "us-east-1", credentials, forcePathStyle: true });
  const options = [
    "-logtostderr",
    ...["server", "-dir=.", "-ip=127.0.0.1", "-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"],
    ...["-master.volumeSizeLimitMB=256", "-volume.max=100", "-volume.minFreeSpace=0", "-volume.preStopSeconds=0"],
    ...["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"],
    ...PORT_OPTIONS.map((option, index) => `${option}=${ports[index]}`),
  ];
  // It has no option to put these elsewhere.
  const sockets = PARTS.map(
    (part) => `/tmp/seaweedfs-${part}-grpc-${ports[PORT_OPTIONS.indexOf(`-${part}.port.grpc`)]}.sock`,
  );
  let weed, exited;

  async function probe(Bucket) {
    await s3.headBucket({ Bucket }).catch(() => s3.createBucket({ Bucket }));
    // Many at once, since it fails a burst while it is still making a new bucket's volumes.
    const keys = Array.from({ length: 40 }, (_, index) => `probe-${index}`);
    await Promise.all(keys.map((Key) => s3.putObject({ Bucket, Key, Body: "probe" })));
    return Promise.all(keys.map((Key) => s3.deleteObject({ Bucket, Key })));
  }

  const envFor = (bucket) => ({
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  });

  const seaweed = {
    env: envFor(FIRST_BUCKET),
    /** Makes a bucket if it is not there, waits until it takes files, and gives the `env` for it. */
    async addBucket(bucket) {
      await waitFor(() => probe(bucket).catch(() => null), "SeaweedFS to take a file", { everyMs: 300 });
      return envFor(bucket);
    },
    async start() {
      weed = spawn("weed", options, { cwd: folder, stdio: "ignore" });
      exited = once(weed, "exit");
      await seaweed.addBucket(FIRST_BUCKET);
    },
    async stop() {
      weed.kill("SIGKILL");
      await exited;
    },
    async close() {
      await seaweed.stop();
      s3.destroy();
      for (const leftover of [folder, ...sockets]) await rm(leftover, { recursive: true, force: true });
    },
  };
  await seaweed.start().catch(async (error) => {
    await seaweed.close();
    throw error;
  });
  return seaweed;
}
