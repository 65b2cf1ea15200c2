import { mdiCellphoneCheck, mdiCellphoneKey, mdiCellphoneOff } from '@mdi/js';
import { Typography } from '@mui/material';
import { getElapsedMs } from '@quadlight/common/time.js';

import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { ListRow } from '../../components/lists/ListRow.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { useClockValue } from '../../live/serverClock.js';

export const TEST_DEVICES_PATH = '/staff/test-devices';

function describeEnrollment({ enrolledAt, codeExpiresAt, code }, { isExpired, formatRecentTime }) {
  if (enrolledAt) {
    const subtitle = `Enrolled ${formatRecentTime(enrolledAt)}`;
    return { icon: mdiCellphoneCheck, tone: 'success', subtitle };
  }
  if (isExpired) {
    const subtitle = 'The code expired. Delete this phone and add it again.';
    return { icon: mdiCellphoneOff, tone: 'neutral', subtitle };
  }
  const subtitle = `In the app’s Settings, choose “Test alerts” and enter this code by ${formatRecentTime(codeExpiresAt)}.`;
  return { icon: mdiCellphoneKey, tone: 'info', subtitle, code };
}

export function TestPhoneRow({ testDevice }) {
  const { formatRecentTime } = useTimeFormat();
  const isExpired = useClockValue((now) => getElapsedMs(testDevice.codeExpiresAt, now) >= 0);
  const { code, ...rowProps } = describeEnrollment(testDevice, { isExpired, formatRecentTime });

  return (
    <ListRow
      {...rowProps}
      title={testDevice.label}
      actions={
        <DeleteButton name={testDevice.label} listPath={TEST_DEVICES_PATH} id={testDevice.id}>
          This phone will stop getting tests. It still gets real alerts and drills.
        </DeleteButton>
      }>
      {code && (
        <Typography component="code" variant="h1" sx={{ letterSpacing: 4 }}>
          {code}
        </Typography>
      )}
    </ListRow>
  );
}
