import { isLoopback } from "../settings.js";
import { ApiError } from "./errors.js";

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip|x-client-ip|true-client-ip|cf-connecting-ip)$/;

const namesThisMachine = (url) => URL.canParse(url) && isLoopback(new URL(url).hostname);

/**
 * Anyone who reaches a local-mode server can sign in as anyone. So it answers only this machine: not a proxy or tunnel,
 * not a name that was pointed at loopback, and not another site's page in the developer's browser.
 */
export async function refuseOutsiders({ headers }) {
  const direct = !Object.keys(headers).some((name) => PROXY_HEADER.test(name));
  const ownPage = headers.origin === undefined || namesThisMachine(headers.origin);
  if (direct && ownPage && namesThisMachine(`http://${headers.host}`)) return;
  throw new ApiError(403, "local_only", "This server is in local mode, and answers only direct requests to localhost.");
}
