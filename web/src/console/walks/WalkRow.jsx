import { mdiMapMarker, mdiWalk } from '@mdi/js';
import { Chip, Typography } from '@mui/material';
import { WALK_FLAG_LABELS } from '@quadlight/common/walkTimeline.js';

import { useCampusName } from '../api/directory.js';
import { Icon } from '../components/icons/Icon.jsx';
import { ListRow } from '../components/lists/ListRow.jsx';
import { ChipRow, OwnerChip } from '../components/status/StatusChip.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';

const STATE_LABELS = {
  invited: 'Waiting for a friend to accept',
  accepted: 'Choosing a destination',
  active: 'Walking',
  arrived: 'Arrived',
  cancelled: 'Cancelled on the phone',
  expired: 'Contact lost',
};

function describeFlags({ state, flags }) {
  const labels = flags.map((flag) => WALK_FLAG_LABELS[flag]);
  return (state === 'active' ? labels : [STATE_LABELS[state], ...labels]).join(' · ');
}

export function WalkStatus({ walk, children }) {
  return (
    <div>
      <Typography variant="subtitle2" color={walk.isAlarming ? 'error' : 'textPrimary'}>
        {describeFlags(walk)}
      </Typography>
      <ChipRow>
        {children}
        {!walk.isAlarming && <OwnerChip staffName={walk.acknowledgedBy} />}
      </ChipRow>
    </div>
  );
}

function WalkSubtitle({ walk: { campusId, lastPointAt } }) {
  const campusName = useCampusName()(campusId);
  if (!lastPointAt) {
    return campusName;
  }
  return (
    <>
      {campusName} · last update <ElapsedTime since={lastPointAt} /> ago
    </>
  );
}

// Each view of a position is audited, so no map shows a walk until its row is pressed.
function MapPrompt() {
  return (
    <Chip
      component="span"
      size="small"
      color="primary"
      icon={<Icon path={mdiMapMarker} />}
      label="Show on map"
      sx={{ cursor: 'inherit' }}
    />
  );
}

/**
 * The row links to `to` only if `walk.isFlagged`, because other walks have no details for staff.
 */
export function WalkRow({ walk, to, isSelected }) {
  if (!walk.isFlagged) {
    return (
      <ListRow
        icon={mdiWalk}
        title={STATE_LABELS[walk.state]}
        subtitle={<WalkSubtitle walk={walk} />}
        trailing={<ElapsedTime since={walk.startedAt ?? walk.createdAt} />}
      />
    );
  }
  return (
    <ListRow
      to={to}
      icon={mdiWalk}
      tone={walk.isAlarming ? 'error' : 'warning'}
      title="Flagged walk"
      subtitle={<WalkSubtitle walk={walk} />}
      trailing={<ElapsedTime since={walk.flaggedAt} />}
      isUrgent={walk.isAlarming}
      isSelected={isSelected}>
      <WalkStatus walk={walk}>
        <MapPrompt />
      </WalkStatus>
    </ListRow>
  );
}
