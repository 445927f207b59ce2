import { useAnalysisList } from "../api/analyses";
import { useRefetchOnFocus } from "../api/useRefetchOnFocus";
import { useClipOutbox } from "./clipOutbox";
import { useAnalysisScope } from "./workspaces";

const asSummary = ({ key, createdAt, request, refusal }) => ({
  uploadKey: key,
  createdAt,
  tier: request.tier,
  status: refusal ? "failed" : "waiting",
  canChange: true,
});

/** The analyses in view, newest first, led by uploads that the server has not heard of yet. */
export function useAnalysisFeed() {
  const query = useAnalysisList(useAnalysisScope());
  const uploads = useClipOutbox((outbox) => outbox.uploads);
  useRefetchOnFocus(query);

  const unsent = uploads
    .filter((upload) => !upload.analysisId)
    .map(asSummary)
    .reverse();
  return { ...query, data: query.data || unsent.length ? [...unsent, ...(query.data ?? [])] : undefined };
}

/** The route name and params of the screen that shows a feed's entry. */
export const routeTo = ({ id, uploadKey, status }) =>
  status === "done" ? ["AnalysisDetail", { id }] : ["AnalysisStatus", { id, uploadKey }];
