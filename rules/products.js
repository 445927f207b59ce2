/** What the stores sell. The ids are the same in App Store Connect and the Play Console, which also hold the prices. */
export const PRODUCTS = [
  { id: "credits_1", kind: "pack", credits: 1 },
  { id: "credits_5", kind: "pack", credits: 5 },
  { id: "credits_15", kind: "pack", credits: 15 },
  { id: "pro_monthly", kind: "subscription", credits: 0 },
];

export const STORES = ["apple", "google", "local"];

export const productById = (id) => PRODUCTS.find((product) => product.id === id);
