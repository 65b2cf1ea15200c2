import { Alert, AlertTitle } from '@mui/material';

import { isTransientError } from '../../api/queryClient.js';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Warns that the previous `attempt` of useSendAlert was sent, or may have been. */
export function AttemptNotice({ attempt: { earlierAlert, error } }) {
  const { formatRecentTime } = useTimeFormat();

  if (error && isTransientError(error)) {
    return (
      <Alert ref={scrollIntoView} severity="info">
        This may or may not have gone out. Sending again is safe: nobody gets it twice.
      </Alert>
    );
  }
  if (!earlierAlert) {
    return null;
  }
  return (
    <Alert ref={scrollIntoView} severity="error">
      <AlertTitle>Your changes were not sent</AlertTitle>
      Your earlier attempt did go out at {formatRecentTime(earlierAlert.sentAt)}, with the text
      below. Send again if people should get the new version too.
      <blockquote>
        <UserText variant="subtitle2">{earlierAlert.title}</UserText>
        <UserText variant="body2">{earlierAlert.body}</UserText>
      </blockquote>
    </Alert>
  );
}
