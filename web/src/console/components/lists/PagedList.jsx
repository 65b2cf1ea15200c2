import { Button } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchQueryKey } from '../../api/queryClient.js';
import { ErrorAlert } from '../status/ErrorAlert.jsx';
import { QueryResult } from '../status/QueryResult.jsx';

const PAGE_SIZE = 50;

function joinPages({ pages }) {
  return pages.flat();
}

/** Loads the paged list at `queryKey`, ordered by `timeField`, and renders `children(rows)`. */
export function PagedList({ queryKey, timeField = 'createdAt', empty, children, ...queryOptions }) {
  const query = useInfiniteQuery({
    ...queryOptions,
    queryKey: [...queryKey, { limit: PAGE_SIZE }],
    queryFn: (context) => fetchQueryKey([...context.queryKey, context.pageParam]),
    initialPageParam: {},
    getNextPageParam: (rows) =>
      rows.length < PAGE_SIZE ? null : { before: rows.at(-1)[timeField], beforeId: rows.at(-1).id },
    select: joinPages,
  });

  return (
    <>
      <QueryResult query={query} empty={empty}>
        {children}
      </QueryResult>
      {query.isFetchNextPageError && <ErrorAlert error={query.error} />}
      {query.hasNextPage && (
        <Button
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
          sx={{ alignSelf: 'center' }}>
          Show older
        </Button>
      )}
    </>
  );
}
