import { Typography } from '@mui/material';

import { HelpRequestChips } from './HelpRequestChips.jsx';
import { describeLocation, describeRequest, hasPosition } from './helpRequestText.js';
import { useCampusName } from '../api/directory.js';
import { FactList } from '../components/lists/FactList.jsx';
import { PositionSummary } from '../components/maps/PositionSummary.jsx';
import { PhoneLink } from '../components/text/PhoneLink.jsx';
import { UserText } from '../components/text/UserText.jsx';

export function HelpRequestDetails({ helpRequest, extraFacts }) {
  const { proximity, positionAt, room, name, callbackPhone, accessNeeds, note } = helpRequest;
  const getCampusName = useCampusName();

  return (
    <>
      <div>
        <Typography variant="subtitle1" color="error">
          {describeRequest(helpRequest)}
        </Typography>
        {room && <UserText variant="subtitle1">Floor or room: {room}</UserText>}
        {hasPosition(helpRequest) ? (
          <PositionSummary position={helpRequest} proximity={proximity} positionAt={positionAt} />
        ) : (
          <Typography variant="subtitle1">
            {describeLocation(helpRequest, getCampusName)}
          </Typography>
        )}
        <HelpRequestChips helpRequest={helpRequest} />
      </div>
      {note && <UserText>“{note}”</UserText>}
      <FactList
        facts={{
          'Access needs': accessNeeds,
          Name: name,
          'Callback number': callbackPhone && <PhoneLink text={callbackPhone} />,
          ...extraFacts,
        }}
      />
    </>
  );
}
