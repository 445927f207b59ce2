import { ApiError } from "../http/errors.js";

// A 4xx is the last word on a receipt, and the app lets go of it. Anything that may turn out well later is a 503.
const REFUSALS = {
  receipt_invalid: [400, "The store did not issue this receipt for this product."],
  receipt_expired: [400, "This subscription period has ended."],
  receipt_revoked: [400, "This purchase was refunded or cancelled."],
  receipt_used: [409, "This purchase belongs to another account, or to one that was deleted."],
  local_receipts_off: [400, "Local receipts work only on a server in local mode."],
  purchase_pending: [503, "The store has not taken the payment yet. Send the receipt again later."],
  store_unreachable: [503, "The store could not be reached. Send the receipt again later."],
  store_not_set_up: [503, "This server is not set up for that store yet."],
};

export class ReceiptRefusal extends ApiError {
  constructor(code, cause) {
    const [status, message] = REFUSALS[code];
    super(status, code, message);
    this.cause = cause;
  }
}
