import { localBilling } from "./localBilling";

/**
 * The Billing interface, through which this build sells. A purchase is `{ store, productId, receipt }`.
 *
 *     store                      "apple", "google" or "local"
 *     listProducts()             the entries of rules/products.js that are on sale, each with its `price` as text
 *     purchase(id, accountId)    a purchase, or null if the buyer backed out
 *     restore()                  the purchases that the store still holds
 *     finish(purchase)           optional; called once the server has had its last word on a purchase
 */
export const billing = localBilling;
