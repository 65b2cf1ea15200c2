import { mdiCellphoneCheck, mdiCellphoneKey, mdiCellphoneOff } from '@mdi/js';
import { Typography } from '@mui/material';
import { getElapsedMs } from '@quadlight/common/time.js';

import { useClockValue } from '../../live/serverClock.js';
import { DeleteButton } from '../buttons/DeleteButton.jsx';
import { ListRow } from '../lists/ListRow.jsx';
import { useTimeFormat } from '../text/useTimeFormat.js';

const MESSAGES_BY_PROBLEM = {
  unenrolled: 'Cannot be reached: pages were stopped on the phone. Delete it and add it again.',
  noPushToken: 'Cannot be reached: the app was removed or gets no notifications. Open it there.',
  refused: 'Cannot be reached: its last page was refused. Test it again.',
};

function describeEnrollment(enrollment, { isExpired, formatRecentTime }) {
  const { enrolledAt, codeExpiresAt, code, problem } = enrollment;
  if (problem) {
    return { icon: mdiCellphoneOff, tone: 'error', subtitle: MESSAGES_BY_PROBLEM[problem] };
  }
  if (enrolledAt) {
    const subtitle = `Enrolled ${formatRecentTime(enrolledAt)}`;
    return { icon: mdiCellphoneCheck, tone: 'success', subtitle };
  }
  if (isExpired) {
    const subtitle = 'The code expired. Delete this phone and add it again.';
    return { icon: mdiCellphoneOff, tone: 'neutral', subtitle };
  }
  const subtitle = `In the app’s Settings, choose “Test phone or duty phone” and enter this code by ${formatRecentTime(codeExpiresAt)}.`;
  return { icon: mdiCellphoneKey, tone: 'info', subtitle, code };
}

/** A test phone or a duty phone under `listPath`. `children` tell the user what deleting it does. */
export function EnrollmentRow({ enrollment, listPath, refreshPaths, action, children }) {
  const { id, label, codeExpiresAt } = enrollment;
  const { formatRecentTime } = useTimeFormat();
  const isExpired = useClockValue((now) => getElapsedMs(codeExpiresAt, now) >= 0);
  const { code, ...rowProps } = describeEnrollment(enrollment, { isExpired, formatRecentTime });

  return (
    <ListRow
      {...rowProps}
      title={label}
      actions={
        <>
          {action}
          <DeleteButton name={label} listPath={listPath} id={id} refreshPaths={refreshPaths}>
            {children}
          </DeleteButton>
        </>
      }>
      {code && (
        <Typography component="code" variant="h1" sx={{ letterSpacing: 4 }}>
          {code}
        </Typography>
      )}
    </ListRow>
  );
}
