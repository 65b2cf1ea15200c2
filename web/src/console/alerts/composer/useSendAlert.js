import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { useState } from 'react';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { isSameText } from '../text/textValues.js';

export const SCHEDULED_ALERTS_PATH = '/staff/scheduled-alerts';

const SETTING_NAMES = [
  'mode',
  'severity',
  'campusIds',
  'cleryCategory',
  'buildingId',
  'guideId',
  'photoId',
  'sendAt',
];

function serializeSetting(value) {
  return [value].flat().sort().join();
}

function isResultOf(alert, request) {
  const hasSameSettings = SETTING_NAMES.filter((name) => name in request).every(
    (name) => serializeSetting(alert[name]) === serializeSetting(request[name])
  );
  return hasSameSettings && isSameText(alert, applyModeLabel({ ...request, mode: alert.mode }));
}

/**
 * Sends the alert of `form` to `path` and calls `onSent(alert)`.
 *
 * Every attempt has the form's `id`, so a retry sends once. If an attempt whose response was lost
 * did go out and the form was edited since, the server answers with that alert. It is then returned
 * as `earlierAlert`, and the edited text gets a new `id`. `scheduledAlertId` replaces the first `id`,
 * so that a scheduled alert that is sent at once does not go out again at its time.
 */
export function useSendAlert({ path, form, scheduledAlertId, onSent }) {
  const [earlierAlert, setEarlierAlert] = useState(null);
  const mutation = useApiMutation((body) => sendRequest(path, { method: 'POST', body }), {
    refreshPaths: ['/staff/alerts', '/staff/cap-drafts', SCHEDULED_ALERTS_PATH],
  });

  async function sendAlert(request) {
    const id = scheduledAlertId && !earlierAlert ? scheduledAlertId : form.getValues('id');
    const alert = await mutation.mutateAsync({ ...request, id });
    if (isResultOf(alert, request)) {
      onSent(alert);
    } else {
      form.setValue('id', createId());
      setEarlierAlert(alert);
    }
  }

  return { sendAlert, earlierAlert, error: mutation.error };
}

/** Returns `scheduleAlert(request)`, which replaces `scheduledAlertId` or schedules a new alert. */
export function useScheduleAlert({ form, scheduledAlertId, onScheduled }) {
  function replaceSchedule(id, body) {
    return sendRequest(`${SCHEDULED_ALERTS_PATH}/${id}`, { method: 'PUT', body });
  }

  async function saveSchedule(request) {
    if (scheduledAlertId) {
      return replaceSchedule(scheduledAlertId, {
        ...request,
        revision: form.getValues('revision'),
      });
    }
    const record = await sendRequest(SCHEDULED_ALERTS_PATH, { method: 'POST', body: request });
    // A repeat after a lost response returns the first attempt's record, without the edits since.
    const isCurrent =
      record.status === 'pending' &&
      record.expiresAt === request.expiresAt.toISOString() &&
      isResultOf(applyModeLabel(record), request);
    return isCurrent ? record : replaceSchedule(record.id, request);
  }

  const mutation = useApiMutation(saveSchedule, { refreshPaths: [SCHEDULED_ALERTS_PATH] });
  return (request) => mutation.mutateAsync(request).then(onScheduled);
}
