import { buffer } from "node:stream/consumers";
import { paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { notFound } from "../http/errors.js";

// A busy store answers "try again", which the SDK can do with a buffer and not with a stream.
const BUFFERED_BYTES = 4 * 2 ** 20;

function missing(error) {
  throw ["NoSuchKey", "NotFound"].includes(error.name) ? notFound("file") : error;
}

export async function openBucketStore({ S3_BUCKET: Bucket, ...settings }) {
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    maxAttempts: 6,
    // Checksum trailers are an AWS extension that other stores may refuse.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: 500 },
      httpsAgent: { maxSockets: 500 },
    },
  });

  async function keysFrom(Prefix) {
    const keys = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix })) {
      keys.push(...Contents.map(({ Key }) => Key));
    }
    return keys;
  }

  const store = {
    async write(Key, Body, ContentLength) {
      if (ContentLength <= BUFFERED_BYTES) return s3.putObject({ Bucket, Key, Body: await buffer(Body) });
      // The SDK does not watch the body for errors, and would wait for the rest of it.
      const broken = new AbortController();
      Body.once("error", (error) => broken.abort(error));
      await s3.putObject({ Bucket, Key, Body, ContentLength }, { abortSignal: broken.signal }).catch((error) => {
        throw broken.signal.reason ?? error;
      });
    },

    read: (Key, range) =>
      s3
        .getObject({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` })
        .then(({ Body }) => Body, missing),

    size: (Key) => s3.headObject({ Bucket, Key }).then(({ ContentLength }) => ContentLength, missing),

    list: (folder) => keysFrom(`${folder}/`),

    async remove(key) {
      for (const Key of await keysFrom(key)) {
        if (Key === key || Key.startsWith(`${key}/`)) await s3.deleteObject({ Bucket, Key });
      }
    },

    check: () => s3.headBucket({ Bucket }),

    close: () => s3.destroy(),
  };

  await store.check().catch((error) => {
    const status = error.$metadata?.httpStatusCode;
    throw status ? new Error(`it answered ${status} for the bucket ${Bucket}`) : error;
  });
  return store;
}
