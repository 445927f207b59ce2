import { forgetAnalysis, isUnderWay, storeAnalysis } from "../api/analyses";
import { api } from "../api/client";
import i18n from "../i18n";
import { changeUpload, findUpload, removeUpload } from "./clipOutbox";
import { askToConfirm, showError } from "./prompts";

const uploadOf = (id) => findUpload((upload) => upload.analysisId === id);

/** Asks, then acts, and shows a failure. Resolves with whether it was done. */
async function onceConfirmed(subject, icon, act) {
  const confirmed = await askToConfirm({
    title: i18n.t(`status.${subject}.title`),
    message: i18n.t(`status.${subject}.message`),
    confirmLabel: i18n.t(`status.${subject}.confirm`),
    cancelLabel: i18n.t("status.keep"),
    tone: "error",
    icon,
  });
  if (!confirmed) return false;
  try {
    await act();
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

const cancelAnalysis = (id) =>
  onceConfirmed("cancel", "stop-circle", async () => {
    await storeAnalysis(await api(`/analyses/${id}/cancel`, { method: "POST" }));
    const upload = uploadOf(id);
    if (upload) await changeUpload(upload.key, { refusal: { code: "cancelled" } });
  });

export const deleteAnalysis = (id) =>
  onceConfirmed("delete", "trash", async () => {
    await api(`/analyses/${id}`, { method: "DELETE" }).catch((error) => error.status === 404 || Promise.reject(error));
    const upload = uploadOf(id);
    if (upload) await removeUpload(upload);
    await forgetAnalysis(id);
  });

/** For an upload that the server has not yet made an analysis of. */
const discardUpload = (key) =>
  onceConfirmed("discard", "trash", async () => {
    // The connection may have come back while the question was on screen.
    const upload = findUpload((candidate) => candidate.key === key);
    if (upload?.analysisId) await api(`/analyses/${upload.analysisId}`, { method: "DELETE" });
    if (upload) await removeUpload(upload);
  });

/** The way to be rid of an analysis, or of an upload that has only its `uploadKey`. `kind` names its words. */
export function removalOf({ id, status, uploadKey }) {
  if (!id) return { kind: "discard", run: () => discardUpload(uploadKey) };
  if (isUnderWay({ status })) return { kind: "cancel", run: () => cancelAnalysis(id) };
  return { kind: "delete", run: () => deleteAnalysis(id) };
}

/** Runs a failed analysis again, or sets a refused upload going. */
export async function retry({ analysis, upload }) {
  if (analysis?.status === "failed")
    await storeAnalysis(await api(`/analyses/${analysis.id}/retry`, { method: "POST" }));
  if (upload) await changeUpload(upload.key, { refusal: null });
}
