import { timingSafeEqual } from "node:crypto";
import { ApiError } from "../http/errors.js";

const HOUR_SECONDS = 3600;

const signatureOf = ({ keyedHash }, path, expires) => keyedHash("media", `${path} ${expires}`);

/** Signs links for one answer. They end on the hour, so within an hour a file keeps one URL and caches work. */
export function mediaLinks(services, request) {
  const origin = services.settings.PUBLIC_URL?.replace(/\/$/, "") ?? `${request.protocol}://${request.host}`;
  const expires = (Math.floor(Date.now() / 1000 / HOUR_SECONDS) + 2) * HOUR_SECONDS;
  const signed = (path) => `${origin}${path}?expires=${expires}&signature=${signatureOf(services, path, expires)}`;
  return {
    origin,
    expiresAt: new Date(expires * 1000),
    toFile: (key) => signed(`/media/${key}`),
    toSource: (clipId) => signed(`/clips/${clipId}/source`),
  };
}

/** Throws unless the request's URL is one that `mediaLinks` made, and is still in date. */
export function requireSignedLink(services, { url, query: { expires, signature } }) {
  const expected = Buffer.from(signatureOf(services, url.split("?")[0], expires));
  const given = Buffer.from(String(signature));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new ApiError(403, "link_invalid", "This link is not valid. Open the analysis again.");
  }
  if (expires * 1000 < Date.now()) {
    throw new ApiError(403, "link_expired", "This link has expired. Open the analysis again.");
  }
}
