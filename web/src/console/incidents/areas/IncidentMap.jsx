import { Box, ButtonBase, useTheme } from '@mui/material';
import { decodeFootprint } from '@quadlight/common/footprints.js';
import { useQuery } from '@tanstack/react-query';
import { divIcon, geoJSON, marker } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Link } from 'react-router';

import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { useLayer } from '../../../ui/map/mapContext.js';
import { useCampuses } from '../../api/directory.js';
import { MapChips } from '../../components/maps/MapChips.jsx';
import { SheetMap } from '../../components/maps/SheetMap.jsx';
import { describePeople } from '../incidentRules.js';

const DISC_STYLE = {
  minWidth: 32,
  px: 0.5,
  border: 2,
  borderRadius: 4,
  boxShadow: 2,
  color: 'common.white',
  fontSize: 13,
  fontWeight: 700,
  lineHeight: '28px',
  textAlign: 'center',
  whiteSpace: 'nowrap',
};

function CountDisc({ count, tone }) {
  return (
    count > 0 && (
      <Box component="span" sx={{ ...DISC_STYLE, bgcolor: `${tone}.fill` }}>
        {count.toLocaleString()}
      </Box>
    )
  );
}

function BuildingMarker({ area, zIndexOffset }) {
  const [iconElement] = useState(() => document.createElement('div'));
  const layer = useLayer(() =>
    marker(area, {
      icon: divIcon({ html: iconElement, className: '', iconSize: 0 }),
      keyboard: false,
    })
  );
  useEffect(() => {
    layer.setZIndexOffset(zIndexOffset);
  }, [layer, zIndexOffset]);
  const label = `${area.name}: ${describePeople(area)}`;
  return createPortal(
    <ButtonBase
      component={Link}
      to={`?area=${area.id}`}
      title={label}
      aria-label={label}
      sx={{ position: 'absolute', translate: '-50% -50%' }}>
      <CountDisc count={area.helpRequestCount} tone="error" />
      <CountDisc count={area.shelteringCount} tone="info" />
    </ButtonBase>,
    iconElement
  );
}

function Outline({ footprint }) {
  const style = { color: useTheme().palette.error.fill, weight: 2 };
  useLayer(() =>
    geoJSON(
      { type: 'MultiPolygon', coordinates: decodeFootprint(footprint) },
      { style, interactive: false }
    )
  );
  return null;
}

function useBuilding(buildingId) {
  return useQuery({
    queryKey: ['/mappoints', { hasFootprints: true }],
    enabled: Boolean(buildingId),
    staleTime: Infinity,
  }).data?.find(({ id }) => id === buildingId);
}

/** Shows one campus at a time, since campuses are too far apart to show buildings on one map. */
export function IncidentMap({ areas, campusIds, alertBuildingId }) {
  const alertBuilding = useBuilding(alertBuildingId);
  const buildings = areas.filter((area) => area.campusId && describePeople(area));
  const campuses = (useCampuses().data ?? []).filter(
    ({ id }) => campusIds.includes(id) || buildings.some(({ campusId }) => campusId === id)
  );
  const [chosenId, setChosenId] = useState(null);
  const shownId = chosenId ?? (alertBuilding ?? buildings[0])?.campusId;
  const campus = campuses.find(({ id }) => id === shownId) ?? campuses[0];
  const positions = [...buildings, alertBuilding].filter(
    (building) => campus && building?.campusId === campus.id
  );
  const chips = campuses.length > 1 && (
    <MapChips
      options={campuses.map(({ id, name }) => ({ id, label: name }))}
      selectedId={campus.id}
      onSelect={setChosenId}
    />
  );

  return (
    <SheetMap label="Map of the incident" overlay={chips}>
      {alertBuilding?.footprint && (
        <Outline key={`outline ${alertBuilding.id}`} footprint={alertBuilding.footprint} />
      )}
      {/* Where markers overlap, the building in greater need is on top. */}
      {buildings.map((area, index) => (
        <BuildingMarker
          key={area.id}
          area={area}
          zIndexOffset={1000 * (buildings.length - index)}
        />
      ))}
      {campus && (
        <FitToContent
          key={campus.id}
          positions={positions.length > 0 ? positions : [campus]}
          maxZoom={17}
          paddingPx={20}
          topInsetPx={chips ? 40 : 0}
        />
      )}
    </SheetMap>
  );
}
