import { useState } from 'react';

import { useStoredState } from '../components/forms/useStoredState.js';
import { groupByBuilding } from '../helpRequests/helpRequestOrder.js';

const AUTOMATIC_GROUPING_COUNT = 10;

/** Groups a long queue by building, unless the dispatcher has chosen. One group is expanded. */
export function useBuildingGroups(helpRequests) {
  const [groupingChoice, setIsGrouped] = useStoredState('isGrouped', null);
  const [expandedName, setExpandedName] = useState(null);
  const canGroup = helpRequests.length > 1;
  const isGrouped = canGroup && (groupingChoice ?? helpRequests.length >= AUTOMATIC_GROUPING_COUNT);
  const groups = isGrouped ? groupByBuilding(helpRequests) : [];

  return {
    canGroup,
    isGrouped,
    setIsGrouped,
    groups,
    expandedName: groups.find(({ name }) => name === expandedName)?.name,
    toggleGroup: (name) => setExpandedName(name === expandedName ? null : name),
  };
}
