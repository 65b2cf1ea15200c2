import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { useState } from 'react';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { isSameText } from '../text/textValues.js';

const SETTING_NAMES = ['mode', 'severity', 'campusIds', 'cleryCategory'];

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
 * as `earlierAlert`, and the edited text gets a new `id`.
 */
export function useSendAlert({ path, form, onSent }) {
  const [earlierAlert, setEarlierAlert] = useState(null);
  const mutation = useApiMutation((body) => sendRequest(path, { method: 'POST', body }), {
    refreshPaths: ['/staff/alerts', '/staff/cap-drafts'],
  });

  async function sendAlert(request) {
    const alert = await mutation.mutateAsync({ ...request, id: form.getValues('id') });
    if (isResultOf(alert, request)) {
      onSent(alert);
    } else {
      form.setValue('id', createId());
      setEarlierAlert(alert);
    }
  }

  return { sendAlert, earlierAlert, error: mutation.error };
}
