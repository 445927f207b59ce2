import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { refreshUser } from "../state/account";
import { api } from "./client";
import { forgetAnswer, keepAnswer, queryClient } from "./queryClient";

export const SAMPLE_ID = "sample";
const POLL_MS = 3000;
const PAGE_SIZE = 50;
const KEPT_FOR_OFFLINE = 10;
const RENEW_LINKS_AHEAD_MS = 5 * 60_000;
const RENEW_LINKS_AT_MOST_EVERY_MS = 60_000;

const keyOf = (id) => ["analysis", id];
export const isUnderWay = ({ status }) => status !== "done" && status !== "failed";

function refreshListsAndBalances() {
  refreshUser();
  return queryClient.invalidateQueries({ queryKey: ["analyses"] });
}

const analysisQuery = (id) => ({
  queryKey: keyOf(id),
  async queryFn() {
    const before = queryClient.getQueryData(keyOf(id));
    const analysis = await api(`/analyses/${id}`);
    // A failure gives the payment back, and a corrected moment can change the score.
    const moved =
      before && (before.status !== analysis.status || before.correction?.status !== analysis.correction?.status);
    if (moved) refreshListsAndBalances();
    return analysis;
  },
});

function nextLookMs({ state: { data, error } }) {
  if (!data || error?.status === 404) return false;
  if (isUnderWay(data) || data.correction?.status === "pending") return POLL_MS;
  if (!data.mediaExpiresAt) return false;
  return Math.max(Date.parse(data.mediaExpiresAt) - Date.now() - RENEW_LINKS_AHEAD_MS, RENEW_LINKS_AT_MOST_EVERY_MS);
}

/** One analysis: polled while it is changing, and fetched again before its media links expire. */
export function useAnalysis(id) {
  const query = useQuery({ ...analysisQuery(id), enabled: Boolean(id), refetchInterval: nextLookMs });
  // The phone may still have a copy of one that has been deleted, or is no longer shared.
  return query.error?.status === 404 ? { ...query, data: undefined } : query;
}

const allPages = ({ pages }) => pages.flatMap((page) => page.analyses);

/** Summaries, newest first. The newest results are fetched whole too, so that they open offline. */
export const useAnalysisList = ({ workspaceId, subjectUserId } = {}) =>
  useInfiniteQuery({
    queryKey: ["analyses", { workspaceId, subjectUserId }],
    async queryFn({ pageParam: before }) {
      const page = await api("/analyses", { query: { workspaceId, subjectUserId, before, limit: PAGE_SIZE } });
      const newestDone = before
        ? []
        : page.analyses.filter(({ status }) => status === "done").slice(0, KEPT_FOR_OFFLINE);
      for (const { id } of newestDone) {
        if (queryClient.getQueryData(keyOf(id))?.status !== "done") queryClient.prefetchQuery(analysisQuery(id));
      }
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allPages,
    refetchInterval: ({ state }) => (state.data?.pages[0].analyses.some(isUnderWay) ? POLL_MS : false),
  });

export const loadOlder = (list) => list.hasNextPage && list.fetchNextPage({ cancelRefetch: false });

/** Takes an analysis that the server has just changed, and brings lists and balances into line with it. */
export async function storeAnalysis(analysis) {
  // A poll that set out before the change must not bring the old state back.
  await queryClient.cancelQueries({ queryKey: keyOf(analysis.id) });
  keepAnswer(keyOf(analysis.id), analysis);
  refreshListsAndBalances();
  return analysis;
}

export async function forgetAnalysis(id) {
  await refreshListsAndBalances();
  await forgetAnswer(keyOf(id));
}

export const moveMoment = ({ clipId, type, frameIndex }) =>
  api(`/clips/${clipId}/events/${type}`, { method: "PUT", body: { frameIndex } }).then(storeAnalysis);
