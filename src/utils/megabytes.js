/** A size for people to read, such as "0.4" or "112". */
export function megabytes(bytes) {
  const size = bytes / 2 ** 20;
  return size.toFixed(size < 10 ? 1 : 0);
}
