import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { addDerivedValues } from './derivedValues.js';
import { useCampuses, useDistrict } from '../../api/directory.js';

const EMPTY_LIST = [];

function selectBuildings(mapPoints) {
  return mapPoints.filter(({ type }) => type === 'building');
}

export function useBuildings() {
  const query = useQuery({
    queryKey: ['/mappoints'],
    select: selectBuildings,
    staleTime: Infinity,
  });
  return query.data ?? EMPTY_LIST;
}

export function usePublishedGuides() {
  return useQuery({ queryKey: ['/guides'], staleTime: Infinity }).data ?? EMPTY_LIST;
}

/** A list that has not loaded is empty, so that an alert never waits for one. */
function useDirectory() {
  return {
    campuses: useCampuses().data ?? EMPTY_LIST,
    buildings: useBuildings(),
    guides: usePublishedGuides(),
    timeZone: useDistrict().data?.timeZone,
  };
}

/** Returns the values of the surrounding alert form, with those of addDerivedValues. */
export function useAlertValues() {
  return addDerivedValues(useWatch(), useDirectory());
}

/** Returns a schema that passes the result of addDerivedValues to `formSchema`. */
export function useAlertSchema(formSchema) {
  const directory = useDirectory();
  return z.transform((values) => addDerivedValues(values, directory)).pipe(formSchema);
}
