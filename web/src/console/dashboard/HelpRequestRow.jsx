import { Typography } from '@mui/material';
import { memo } from 'react';

import { useCampusName } from '../api/directory.js';
import { ListRow } from '../components/lists/ListRow.jsx';
import { PositionQuality } from '../components/maps/PositionSummary.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { HelpRequestChips } from '../helpRequests/HelpRequestChips.jsx';
import {
  describeLocation,
  describeRequest,
  getRequestAppearance,
} from '../helpRequests/helpRequestText.js';

export const HelpRequestRow = memo(function HelpRequestRow({ helpRequest, isSelected }) {
  const { id, state, name, room, requestedAt, positionAt } = helpRequest;
  const location = describeLocation(helpRequest, useCampusName());

  return (
    <ListRow
      {...getRequestAppearance(helpRequest)}
      to={`/?request=${id}`}
      title={name ? `Help request · ${name}` : 'Help request'}
      subtitle={room ? `${location} · ${room}` : location}
      trailing={<ElapsedTime since={requestedAt} />}
      isUrgent={state === 'open'}
      isSelected={isSelected}>
      {positionAt && <PositionQuality position={helpRequest} positionAt={positionAt} />}
      <Typography variant="subtitle2" color="error">
        {describeRequest(helpRequest)}
      </Typography>
      <HelpRequestChips helpRequest={helpRequest} />
    </ListRow>
  );
});
