import { useTheme } from '@mui/material';
import { memo } from 'react';
import { useNavigate } from 'react-router';

import { getGroupAppearance, summarizeGroup } from './BuildingGroup.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { useCampusName } from '../api/directory.js';
import {
  describeLocation,
  getRequestAppearance,
  hasPosition,
} from '../helpRequests/helpRequestText.js';

const RequestMarker = memo(function RequestMarker({ helpRequest }) {
  const { icon, tone } = getRequestAppearance(helpRequest);
  const navigate = useNavigate();
  return (
    <DiscMarker
      position={helpRequest}
      icon={icon}
      color={useTheme().palette[tone].fill}
      label={`Help request: ${describeLocation(helpRequest, useCampusName())}`}
      onClick={() => navigate(`/?request=${helpRequest.id}`)}
    />
  );
});

function getCenter(positions) {
  const getMean = (axis) =>
    positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
  return { lat: getMean('lat'), lng: getMean('lng') };
}

function GroupMarker({ group, onClick }) {
  const { icon, tone } = getGroupAppearance(group);
  return (
    <DiscMarker
      position={getCenter(group.helpRequests)}
      icon={icon}
      color={useTheme().palette[tone].fill}
      badge={group.helpRequests.length}
      label={`${group.name}: ${summarizeGroup(group)}`}
      onClick={onClick}
    />
  );
}

/** One marker for each collapsed building, and one for each other request but `selectedId`. */
export function HelpRequestMarkers({ helpRequests, grouping, selectedId }) {
  const collapsedGroups = grouping.groups.filter(
    ({ name, isBuilding }) => isBuilding && name !== grouping.expandedName
  );
  const groupedRequests = new Set(collapsedGroups.flatMap((group) => group.helpRequests));
  const singleRequests = helpRequests
    .filter(hasPosition)
    .filter((helpRequest) => !groupedRequests.has(helpRequest) && helpRequest.id !== selectedId);

  return (
    <>
      {collapsedGroups.map((group) => (
        <GroupMarker
          key={group.name}
          group={group}
          onClick={() => grouping.toggleGroup(group.name)}
        />
      ))}
      {singleRequests.map((helpRequest) => (
        <RequestMarker key={helpRequest.id} helpRequest={helpRequest} />
      ))}
    </>
  );
}
