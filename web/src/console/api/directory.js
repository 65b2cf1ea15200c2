import { useQuery } from '@tanstack/react-query';

// A `directory:changed` event or a resync refreshes these queries.

export function useDistrict() {
  return useQuery({ queryKey: ['/district'], staleTime: Infinity });
}

export function useCampuses() {
  return useQuery({ queryKey: ['/campuses'], staleTime: Infinity });
}

function listCampusOptions(campuses) {
  return campuses.map(({ id, name, isDeleted }) => ({
    value: id,
    label: isDeleted ? `${name} (deleted)` : name,
  }));
}

/** Returns the options of every campus, with the deleted ones last, or undefined while they load. */
export function useAllCampusOptions() {
  const queryKey = ['/staff/campuses', 'names'];
  return useQuery({ queryKey, staleTime: Infinity, select: listCampusOptions }).data;
}

/** Returns `getCampusName(campusId)`. */
export function useCampusName() {
  const options = useAllCampusOptions();
  return (campusId) =>
    options ? (options.find(({ value }) => value === campusId)?.label ?? 'Former campus') : '…';
}

export function useCampusOptions() {
  return listCampusOptions(useCampuses().data ?? []);
}
