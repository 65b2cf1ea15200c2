import { useTheme } from '@mui/material';
import { getAccuracyCorners } from '@quadlight/common/geometry.js';
import { memo } from 'react';
import { useNavigate } from 'react-router';

import { ClusteredMarkers } from '../../ui/map/ClusteredMarkers.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { FitToContent } from '../../ui/map/FitToContent.jsx';
import { PathLine } from '../../ui/map/PathLine.jsx';
import { useCampuses, useCampusName } from '../api/directory.js';
import { useStoredState } from '../components/forms/useStoredState.js';
import { MapChips } from '../components/maps/MapChips.jsx';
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
const NO_GROUPING = { groups: [] };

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

/** Without `onZoomIn`, a click opens the most urgent of `helpRequests`. */
function ClusterMarker({ helpRequests, onZoomIn }) {
  const navigate = useNavigate();
  const openFirstRequest = () =>
    navigate(`/?request=${helpRequests.toSorted(compareHelpRequests)[0].id}`);
  return (
    <GroupMarker
      group={{ name: 'Close together', helpRequests }}
      onClick={onZoomIn ?? openFirstRequest}
    />
  );
}

/** One marker for each collapsed building, and markers for the other requests but `selectedId`. */
function HelpRequestMarkers({ helpRequests, grouping, selectedId }) {
  const collapsedGroups = grouping.groups.filter(
    ({ id, isBuilding }) => isBuilding && id !== grouping.expandedId
  );
  const groupedRequests = new Set(collapsedGroups.flatMap((group) => group.helpRequests));
  const singleRequests = helpRequests
    .filter(hasPosition)
    .filter((helpRequest) => !groupedRequests.has(helpRequest) && helpRequest.id !== selectedId);

  return (
    <>
      {collapsedGroups.map((group) => (
        <GroupMarker key={group.id} group={group} onClick={() => grouping.toggleGroup(group.id)} />
      ))}
      <ClusteredMarkers
        records={singleRequests}
        renderMarker={(helpRequest) => <RequestMarker helpRequest={helpRequest} />}
        renderCluster={(cluster, zoomIn) => (
          <ClusterMarker helpRequests={cluster} onZoomIn={zoomIn} />
        )}
      />
    </>
  );
}

/** A request with no position belongs to its own campus. */
function getAreaId({ proximity, campusId }) {
  if (!proximity) {
    return campusId;
  }
  return proximity.isOnCampus ? proximity.campusId : OFF_CAMPUS_AREA.id;
}

// Campuses are too far apart to show buildings on one map, so the map shows one area at a time.
function listAreas(campuses, helpRequests) {
  return [...campuses, OFF_CAMPUS_AREA]
    .map((area) => ({
      ...area,
      helpRequests: helpRequests.filter((helpRequest) => getAreaId(helpRequest) === area.id),
    }))
    .filter((area) => hasPosition(area) || area.helpRequests.length > 0);
}

/**
 * Returns the `areas` and the `area` to show: that of the most urgent request. A `selectArea`
 * choice overrides it until `urgentAreaId` changes.
 */
function useMapArea(helpRequests) {
  const [choice, setChoice] = useStoredState('mapArea', {});
  const sortedRequests = helpRequests.toSorted(compareHelpRequests);
  const areas = listAreas(useCampuses().data ?? [], sortedRequests);
  const urgentRequest = sortedRequests.find(hasPosition) ?? sortedRequests[0];
  const urgentAreaId = urgentRequest ? getAreaId(urgentRequest) : null;
  const areaId = choice.urgentAreaId === urgentAreaId ? choice.areaId : urgentAreaId;
  return {
    areas,
    area: areas.find(({ id }) => id === areaId) ?? areas[0],
    selectArea: ({ id }) => setChoice({ areaId: id, urgentAreaId }),
  };
}

function AreaChips({ areas, area, selectArea }) {
  const options = areas.map(({ id, name, helpRequests }) => ({
    id,
    label: helpRequests.length > 0 ? `${name} · ${helpRequests.length.toLocaleString()}` : name,
  }));
  return <MapChips options={options} selectedId={area.id} onSelect={(id) => selectArea({ id })} />;
}

/** `campus` is undefined until the campuses have loaded. */
function getCampusViewport(campus) {
  return { key: `${campus?.id}:whole`, positions: campus ? [campus] : [], maxZoom: campus?.zoom };
}

function getViewport(helpRequest, grouping, { areas, area }) {
  const findCampus = ({ campusId }) => areas.find(({ id }) => id === campusId);
  if (helpRequest) {
    return hasPosition(helpRequest)
      ? { key: helpRequest.id, positions: getAccuracyCorners(helpRequest) }
      : { ...getCampusViewport(findCampus(helpRequest)), key: helpRequest.id };
  }
  const group = grouping.groups.find(({ id }) => id === grouping.expandedId);
  const positions = (group ?? area)?.helpRequests.filter(hasPosition) ?? [];
  if (positions.length === 0) {
    return getCampusViewport(group ? findCampus(group.helpRequests[0]) : area);
  }
  return group ? { key: group.id, positions, maxZoom: 19 } : { key: area.id, positions };
}

/** Shows markers for `helpRequests`, and the position and trail of the selected `helpRequest`. */
export function QueueMap({ helpRequests = [], grouping = NO_GROUPING, helpRequest }) {
  const mapArea = useMapArea(helpRequests);
  const selectedRequest = helpRequest && hasPosition(helpRequest) ? helpRequest : null;
  const { key, ...viewport } = getViewport(helpRequest, grouping, mapArea);
  const hasChips = mapArea.areas.length > 1 && !helpRequest && !grouping.expandedId;

  return (
    <SheetMap label="Map of help requests" overlay={hasChips && <AreaChips {...mapArea} />}>
      <HelpRequestMarkers
        helpRequests={helpRequests}
        grouping={grouping}
        selectedId={selectedRequest?.id}
      />
      {selectedRequest?.points && <PathLine points={selectedRequest.points} />}
      {selectedRequest && (
        <TrackedPosition position={selectedRequest} positionAt={selectedRequest.positionAt} />
      )}
      <FitToContent key={key} maxZoom={17} {...viewport} />
    </SheetMap>
  );
}
