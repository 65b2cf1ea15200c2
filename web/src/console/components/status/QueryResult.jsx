import { ErrorAlert } from './ErrorAlert.jsx';
import { LoadingState } from './LoadingState.jsx';

/**
 * Renders `children(data)` once `query` has data, or `empty` for an empty list. Data stays on
 * screen when a refetch fails; the shell reports the lost connection.
 */
export function QueryResult({ query, empty, children }) {
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorAlert error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  }
  return empty && query.data.length === 0 ? empty : children(query.data);
}
