import { mdiCancel, mdiCellphoneOff, mdiWifiOff } from '@mdi/js';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatDuration } from '@quadlight/common/durationFormat.js';
import { formatCoordinates, isCoarseFix } from '@quadlight/common/geometry.js';
import { isUrgentRequest } from '@quadlight/common/helpRequestKinds.js';

import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { Notice } from '../../ui/page/Notice.jsx';

function describeAccuracy(position, text) {
  if (!position.accuracyM) {
    return text.position.unknownAccuracy;
  }
  const radius = formatDistance(position.accuracyM, navigator.language);
  return isCoarseFix(position) ? text.position.lowAccuracy(radius) : text.position.accuracy(radius);
}

function PositionQuality({ request, ageMs, isStale }) {
  const { text } = useLanguage();
  const { buildingName, campusName } = request.proximity;
  const phrases = [
    // Without a building, the title names the campus, and only the coordinates are more exact.
    buildingName ? campusName : formatCoordinates(request),
    describeAccuracy(request, text),
    text.position.age(formatDuration(ageMs)),
  ];
  const isUnreliable = isStale || isCoarseFix(request);
  return <p className={isUnreliable ? 'position-warning' : 'caption'}>{phrases.join(' · ')}</p>;
}

function Fact({ label, value }) {
  return value ? (
    <p>
      {label}: <strong>{value}</strong>
    </p>
  ) : null;
}

function Messages({ messages }) {
  const { language, text } = useLanguage();
  const timeFormat = new Intl.DateTimeFormat(language, { timeStyle: 'short' });
  return (
    <div role="log" aria-label={text.messages} className="stack request-messages">
      {[...messages].reverse().map(({ sender, body, sentAt }) => (
        <article key={sentAt} data-sender={sender}>
          <p>{body}</p>
          <p className="caption">
            {text.senders[sender]} · {timeFormat.format(new Date(sentAt))}
          </p>
        </article>
      ))}
    </div>
  );
}

export function RequestDetails({ request, isOffline, ageMs, isStale }) {
  const { text } = useLanguage();
  const { activity, placeName } = request.timer ?? {};
  const answers = Object.keys(text.answers).filter((field) => request[field]);
  const phrases = [...answers.map((field) => text.answers[field]), text.kinds[request.kind]];
  const lastMessage = request.messages.filter(({ sender }) => sender === 'user').pop();
  return (
    <>
      {isOffline && <Notice icon={mdiWifiOff} {...text.offline} />}
      {request.state === 'cancelled' && <Notice icon={mdiCancel} {...text.cancelled} />}
      {request.isDeviceDeleted && <Notice icon={mdiCellphoneOff} {...text.deviceDeleted} />}
      <p className="request-answers" data-urgent={isUrgentRequest(request)}>
        {phrases.join(' · ')}
      </p>
      {request.roomBuildingName && (
        <Fact label={text.earlierRoom(request.roomBuildingName)} value={request.room} />
      )}
      {lastMessage && <p className="request-last-message">“{lastMessage.body}”</p>}
      <Fact label={text.pickupPlace} value={request.pickupPlace} />
      <Fact label={text.destinationPlace} value={request.destinationPlace} />
      {request.positionAt && <PositionQuality request={request} ageMs={ageMs} isStale={isStale} />}
      <Fact label={text.timerPlan} value={text.timerActivities[activity]?.(placeName)} />
      <Fact label={text.accessNeeds} value={request.accessNeeds} />
      <Fact label={text.name} value={request.name} />
      <Fact label={text.note} value={request.note} />
      <Messages messages={request.messages} />
    </>
  );
}
