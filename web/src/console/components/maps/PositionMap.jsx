import { Card } from '@mui/material';
import { getAccuracyCorners } from '@quadlight/common/geometry.js';

import { CampusMap } from '../../../ui/map/CampusMap.jsx';
import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { PositionDot } from '../../../ui/map/PositionDot.jsx';

export function PositionMap({ label, position }) {
  return (
    <Card sx={{ height: 260, flexShrink: 0, breakInside: 'avoid' }}>
      <CampusMap label={label} center={position}>
        <PositionDot position={position} />
        <FitToContent positions={getAccuracyCorners(position)} maxZoom={17} />
      </CampusMap>
    </Card>
  );
}
