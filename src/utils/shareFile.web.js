const DOWNLOAD_GRACE_MS = 60_000;

/** A browser downloads the file, as expo-sharing cannot share one there. */
export async function shareFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}
