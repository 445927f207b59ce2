import { wording } from "../../rules/wording.js";

/** An answer other than success. `details` go beside `code` and `message` in the body's `error`. */
export class ApiError extends Error {
  name = "ApiError";

  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const notFound = (what) => new ApiError(404, "not_found", `There is no such ${what}.`);

export const invalid = (field, problem) => new ApiError(400, "invalid_request", `${field}: ${problem}`, { field });

/** For a refusal from rules/, which the app words in its own language from `code` and `params`. */
export const refused = ({ code, params = {} }) =>
  new ApiError(400, code, wording("en").refusal({ code, params }), { params });
