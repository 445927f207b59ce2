/** A tree of words as `[dotted key, text]` pairs. */
export const flattenWords = (words, prefix = "") =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenWords(value, `${prefix}${key}.`),
  );
