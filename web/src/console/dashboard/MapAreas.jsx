import { Chip, Stack } from '@mui/material';

import { useCampuses } from '../api/directory.js';
import { useStoredState } from '../components/forms/useStoredState.js';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { hasPosition } from '../helpRequests/helpRequestText.js';

const OFF_CAMPUS_AREA = { id: '', name: 'Off campus' };
const CHIP_ROW_STYLE = {
  position: 'absolute',
  top: 0,
  maxWidth: '100%',
  p: 1.5,
  overflowX: 'auto',
};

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

/** Returns the area of the most urgent request, unless the dispatcher chose one since it changed. */
export function useMapArea(helpRequests) {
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

export function AreaChips({ areas, area, selectArea }) {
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
