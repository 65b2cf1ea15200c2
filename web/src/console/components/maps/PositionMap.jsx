import { Card } from '@mui/material';

import { CampusMap } from '../../../ui/map/CampusMap.jsx';
import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { listPathExtent, PathLine } from '../../../ui/map/PathLine.jsx';
import { PositionDot } from '../../../ui/map/PositionDot.jsx';

export function PositionMap({ label, position, trail = [] }) {
  return (
    <Card sx={{ height: 260, flexShrink: 0, breakInside: 'avoid' }}>
      <CampusMap label={label} center={position}>
        {trail.length > 1 && <PathLine points={trail} />}
        <PositionDot position={position} />
        <FitToContent positions={listPathExtent([...trail, position])} maxZoom={17} />
      </CampusMap>
    </Card>
  );
}
