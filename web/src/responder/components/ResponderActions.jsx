import { mdiAlert, mdiCheck, mdiDirections, mdiPhone } from '@mdi/js';
import { RESPONSE_STATUSES } from '@quadlight/common/enums.js';
import { createDialUrl } from '@quadlight/common/phoneNumbers.js';
import { useState } from 'react';

import { Icon } from '../../ui/Icon.jsx';
import { getDirectionsUrl } from '../../ui/mapsUrl.js';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { Notice } from '../../ui/page/Notice.jsx';

function StatusConfirmation({ request: { status, isStatusShared } }) {
  const { text } = useLanguage();
  return (
    <p role="status" className="status-confirmation">
      {status && (
        <>
          <Icon path={mdiCheck} size={18} />
          {isStatusShared ? text.sharedStatuses[status] : text.dispatchStatuses[status]}
        </>
      )}
    </p>
  );
}

export function ResponderActions({ request, onSaveStatus }) {
  const { text } = useLanguage();
  const [pendingStatus, setPendingStatus] = useState(null);
  const [failedStatus, setFailedStatus] = useState(null);
  const nextStatus = RESPONSE_STATUSES[RESPONSE_STATUSES.indexOf(request.status) + 1];
  // A later poll shows that a status was saved although its response was lost.
  const hasFailed = failedStatus !== null && failedStatus !== request.status;

  async function submitStatus(status) {
    setPendingStatus(status);
    setFailedStatus(null);
    await onSaveStatus(status).catch(() => setFailedStatus(status));
    setPendingStatus(null);
  }

  // Both buttons keep their places, so that a double tap on the first cannot report an arrival.
  return (
    <>
      {hasFailed && <Notice icon={mdiAlert} tone="emergency" {...text.statusFailed} />}
      <StatusConfirmation request={request} />
      <div className="button-row responder-buttons">
        {RESPONSE_STATUSES.map((status) => (
          <button
            key={status}
            type="button"
            className={status === nextStatus ? 'button button-primary' : 'button button-outlined'}
            aria-pressed={status === request.status}
            disabled={pendingStatus !== null}
            onClick={() => submitStatus(status)}>
            {status === request.status && <Icon path={mdiCheck} size={20} />}
            {status === pendingStatus ? text.sending : text.statusButtons[status]}
          </button>
        ))}
      </div>
      <div className="button-row responder-buttons">
        {request.positionAt && (
          <a
            className="button button-outlined"
            href={getDirectionsUrl(request)}
            target="_blank"
            rel="noreferrer">
            <Icon path={mdiDirections} size={20} />
            {text.directions}
          </a>
        )}
        <a className="button button-outlined" href={createDialUrl(request.policePhone)}>
          <Icon path={mdiPhone} size={20} />
          {text.dispatch}
        </a>
      </div>
    </>
  );
}
