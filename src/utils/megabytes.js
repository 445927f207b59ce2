/** A size for people to read, such as "0.4" or "112". */
export function megabytes(bytes) {
  const size = bytes && Math.max(bytes / 2 ** 20, 0.1);
  return size.toFixed(size < 10 ? 1 : 0);
}
