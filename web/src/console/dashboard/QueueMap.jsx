import { Chip, Stack, useTheme } from '@mui/material';
import { memo } from 'react';
import { useNavigate } from 'react-router';

import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { FitToContent } from '../../ui/map/FitToContent.jsx';
import { useCampuses, useCampusName } from '../api/directory.js';
import { useStoredState } from '../components/forms/useStoredState.js';
import { SheetMap, TrackedPosition } from '../components/maps/SheetMap.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import {
  describeLocation,
  getGroupAppearance,
  getRequestAppearance,
  hasPosition,
  summarizeGroup,
} from '../helpRequests/helpRequestText.js';

const OFF_CAMPUS_AREA = { id: '', name: 'Off campus' };
const CHIP_ROW_STYLE = {
  position: 'absolute',
  top: 0,
  maxWidth: '100%',
  p: 1.5,
  overflowX: 'auto',
};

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
function HelpRequestMarkers({ helpRequests, grouping, selectedId }) {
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

function getAreaId({ proximity }) {
  return proximity?.isOnCampus ? proximity.campusId : OFF_CAMPUS_AREA.id;
}

// Campuses are too far apart to show buildings on one map, so the map shows one area at a time.
function listAreas(campuses, locatedRequests) {
  return [...campuses, OFF_CAMPUS_AREA]
    .map((area) => ({
      ...area,
      helpRequests: locatedRequests.filter((helpRequest) => getAreaId(helpRequest) === area.id),
    }))
    .filter((area) => hasPosition(area) || area.helpRequests.length > 0);
}

/**
 * Returns the `areas` and the `area` to show: that of the most urgent request. A `selectArea`
 * choice overrides it until `urgentAreaId` changes.
 */
function useMapArea(helpRequests) {
  const [choice, setChoice] = useStoredState('mapArea', {});
  const locatedRequests = helpRequests.filter(hasPosition).sort(compareHelpRequests);
  const areas = listAreas(useCampuses().data ?? [], locatedRequests);
  const urgentAreaId = locatedRequests.length > 0 ? getAreaId(locatedRequests[0]) : null;
  const areaId = choice.urgentAreaId === urgentAreaId ? choice.areaId : urgentAreaId;
  return {
    areas,
    area: areas.find(({ id }) => id === areaId) ?? areas[0],
    selectArea: ({ id }) => setChoice({ areaId: id, urgentAreaId }),
  };
}

function AreaChips({ areas, area, selectArea }) {
  return (
    <Stack role="group" aria-label="Map area" direction="row" spacing={1} sx={CHIP_ROW_STYLE}>
      {areas.map(({ id, name, helpRequests }) => (
        <Chip
          key={id}
          label={helpRequests.length > 0 ? `${name} · ${helpRequests.length}` : name}
          color={id === area.id ? 'primary' : 'default'}
          aria-pressed={id === area.id}
          onClick={() => selectArea({ id })}
          sx={[{ boxShadow: 2 }, id !== area.id && { '&&': { bgcolor: 'background.paper' } }]}
        />
      ))}
    </Stack>
  );
}

function getViewport({ selectedRequest, grouping, area }) {
  if (selectedRequest) {
    return { key: selectedRequest.id, positions: [selectedRequest] };
  }
  const group = grouping.groups.find(({ name }) => name === grouping.expandedName);
  if (group) {
    return { key: group.name, positions: group.helpRequests.filter(hasPosition), maxZoom: 19 };
  }
  if (area?.helpRequests.length === 0) {
    return { key: `${area.id}:empty`, positions: [area], maxZoom: area.zoom };
  }
  return { key: area?.id, positions: area?.helpRequests ?? [] };
}

export function QueueMap({ helpRequests, grouping, helpRequest }) {
  const mapArea = useMapArea(helpRequests);
  const selectedRequest = helpRequest && hasPosition(helpRequest) ? helpRequest : null;
  const { key, ...viewport } = getViewport({ selectedRequest, grouping, area: mapArea.area });
  const hasChips = mapArea.areas.length > 1 && !selectedRequest && !grouping.expandedName;

  return (
    <SheetMap label="Map of help requests" overlay={hasChips && <AreaChips {...mapArea} />}>
      <HelpRequestMarkers
        helpRequests={helpRequests}
        grouping={grouping}
        selectedId={selectedRequest?.id}
      />
      {selectedRequest && (
        <TrackedPosition position={selectedRequest} positionAt={selectedRequest.positionAt} />
      )}
      <FitToContent key={key} maxZoom={17} {...viewport} />
    </SheetMap>
  );
}
