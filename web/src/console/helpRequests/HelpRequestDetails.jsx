import { Typography } from '@mui/material';
import { describeTimer, findTimerDetails, OUTCOME_LABELS } from '@quadlight/common/helpTimeline.js';
import { describeRoom } from '@quadlight/common/rooms.js';

import { HelpRequestChips } from './HelpRequestChips.jsx';
import { isRoutineEscort } from './helpRequestRules.js';
import { describeLocation, describeRequest, hasPosition } from './helpRequestText.js';
import { useCampusName } from '../api/directory.js';
import { FactList } from '../components/lists/FactList.jsx';
import { PositionSummary } from '../components/maps/PositionSummary.jsx';
import { PhoneLink } from '../components/text/PhoneLink.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

function describeEarlierOutcomes({ earlierOutcomes = [] }, formatDate) {
  const phrases = earlierOutcomes.map(({ outcome, count, lastClosedAt }) => {
    const date = formatDate(lastClosedAt);
    return `${OUTCOME_LABELS[outcome]} (${count > 1 ? `${count} times, last on ${date}` : date})`;
  });
  return phrases.join(' · ');
}

export function HelpRequestDetails({ helpRequest, extraFacts }) {
  const { proximity, positionAt, room, name, callbackPhone, accessNeeds, note } = helpRequest;
  const getCampusName = useCampusName();
  const { formatDate, formatTime } = useTimeFormat();
  const timer = findTimerDetails(helpRequest.timeline ?? []);

  return (
    <>
      <div>
        <Typography
          variant="subtitle1"
          color={isRoutineEscort(helpRequest) ? 'textPrimary' : 'error'}>
          {describeRequest(helpRequest)}
        </Typography>
        {room && (
          <UserText variant="subtitle1">
            Floor or room: {describeRoom(room, helpRequest.roomBuildingName)}
          </UserText>
        )}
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
          'Safety timer': timer && describeTimer(timer, formatTime),
          'Meet at': helpRequest.pickupPlace,
          'Going to': helpRequest.destinationPlace,
          'Access needs': accessNeeds,
          Name: name,
          'Callback number': callbackPhone && <PhoneLink text={callbackPhone} />,
          Outcome: OUTCOME_LABELS[helpRequest.outcome],
          'Earlier requests from this phone': describeEarlierOutcomes(helpRequest, formatDate),
          'Phone set up': helpRequest.isNewDevice && 'In the last hour before this request',
          ...extraFacts,
        }}
      />
    </>
  );
}
