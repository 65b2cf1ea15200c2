import { useQuery } from '@tanstack/react-query';

// A `directory:changed` event or a resync refreshes these queries.

export function useDistrict() {
  return useQuery({ queryKey: ['/district'], staleTime: Infinity });
}

export function useCampuses() {
  return useQuery({ queryKey: ['/campuses'], staleTime: Infinity });
}

/** Returns `getCampusName(campusId)`. */
export function useCampusName() {
  const campuses = useCampuses().data;
  return (campusId) =>
    campuses ? (campuses.find(({ id }) => id === campusId)?.name ?? 'Former campus') : '…';
}

export function useCampusOptions() {
  return (useCampuses().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
}
