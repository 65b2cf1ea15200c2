import { HelpRequestMarkers } from './HelpRequestMarkers.jsx';
import { AreaChips, useMapArea } from './MapAreas.jsx';
import { FitToContent } from '../../ui/map/FitToContent.jsx';
import { SheetMap, TrackedPosition } from '../components/maps/SheetMap.jsx';
import { hasPosition } from '../helpRequests/helpRequestText.js';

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
