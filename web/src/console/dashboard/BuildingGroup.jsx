import {
  mdiChevronDown,
  mdiChevronUp,
  mdiMapMarkerMultiple,
  mdiMessageText,
  mdiOfficeBuilding,
} from '@mdi/js';
import { Box } from '@mui/material';

import { HelpRequestRow } from './HelpRequestRow.jsx';
import { IconAction } from '../components/buttons/IconAction.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { ListRow, RowList } from '../components/lists/ListRow.jsx';
import { formatCount } from '../components/text/countFormat.js';
import { canReceiveMessages } from '../helpRequests/helpRequestRules.js';

export function getGroupAppearance({ isBuilding, helpRequests }) {
  const isUrgent = helpRequests.some(({ state }) => state === 'open');
  const icon = isBuilding ? mdiOfficeBuilding : mdiMapMarkerMultiple;
  return { icon, tone: isUrgent ? 'error' : 'info', isUrgent };
}

export function summarizeGroup({ helpRequests }) {
  const counts = {
    hurt: helpRequests.filter(({ isHurt }) => isHurt).length,
    waiting: helpRequests.filter(({ state }) => state === 'open').length,
    'with new messages': helpRequests.filter(({ unreadCount }) => unreadCount > 0).length,
  };
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`);
  return [formatCount(helpRequests.length, 'request'), ...phrases].join(' · ');
}

/** A collapsed group still lists its hurt people and the selected request. */
export function BuildingGroup({ group, isExpanded, selectedId, onToggle, onMessage }) {
  const listedRequests = group.helpRequests.filter(
    ({ id, isHurt }) => isExpanded || isHurt || id === selectedId
  );

  return (
    <>
      <ListRow
        {...getGroupAppearance(group)}
        title={group.name}
        subtitle={summarizeGroup(group)}
        trailing={<Icon path={isExpanded ? mdiChevronUp : mdiChevronDown} />}
        aria-expanded={isExpanded}
        onClick={onToggle}
        actions={
          group.helpRequests.some(canReceiveMessages) && (
            <IconAction
              icon={mdiMessageText}
              label="Message everyone"
              subject={group.name}
              color="primary"
              onClick={onMessage}
            />
          )
        }
      />
      {listedRequests.length > 0 && (
        <Box component="li" sx={{ ml: 1, pl: 1, borderLeft: 2, borderColor: 'divider' }}>
          <RowList label={group.name}>
            {listedRequests.map((helpRequest) => (
              <HelpRequestRow
                key={helpRequest.id}
                helpRequest={helpRequest}
                isSelected={helpRequest.id === selectedId}
              />
            ))}
          </RowList>
        </Box>
      )}
    </>
  );
}
