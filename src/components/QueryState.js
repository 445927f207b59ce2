import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

/** Shows `children(data)` once a query has data, fresh or cached; until then, its loading, offline or error state. */
export default function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
