import { mdiChevronDown, mdiChevronUp, mdiMessageText, mdiShieldCheck } from '@mdi/js';
import { Box, Button, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { memo, useState } from 'react';
import { Link } from 'react-router';

import { GroupMessageDialog } from './GroupMessageDialog.jsx';
import { CapDraftRow } from '../alerts/capDrafts/CapDraftRow.jsx';
import { ScheduledAlertRow } from '../alerts/scheduled/ScheduledAlertRow.jsx';
import { useCampusName } from '../api/directory.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { ChatRow } from '../chats/ChatRow.jsx';
import { IconAction } from '../components/buttons/IconAction.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { ListRow, RowList } from '../components/lists/ListRow.jsx';
import { PositionQuality } from '../components/maps/PositionSummary.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { LoadingState } from '../components/status/LoadingState.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { HelpRequestChips } from '../helpRequests/HelpRequestChips.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { canReceiveGroupMessage, needsAcknowledgement } from '../helpRequests/helpRequestRules.js';
import {
  describeLocation,
  describeRequest,
  getGroupAppearance,
  getRequestAppearance,
  summarizeGroup,
} from '../helpRequests/helpRequestText.js';
import { TipRow } from '../tips/TipRow.jsx';
import { WalkRow } from '../walks/WalkRow.jsx';

const HelpRequestRow = memo(function HelpRequestRow({ helpRequest, isSelected }) {
  const { id, name, room, requestedAt, positionAt } = helpRequest;
  const location = describeLocation(helpRequest, useCampusName());

  return (
    <ListRow
      {...getRequestAppearance(helpRequest)}
      to={`/?request=${id}`}
      title={name ? `Help request · ${name}` : 'Help request'}
      subtitle={room ? `${location} · ${room}` : location}
      trailing={<ElapsedTime since={requestedAt} />}
      isUrgent={needsAcknowledgement(helpRequest)}
      isSelected={isSelected}>
      {positionAt && <PositionQuality position={helpRequest} positionAt={positionAt} />}
      <Typography variant="subtitle2" color="error">
        {describeRequest(helpRequest)}
      </Typography>
      <HelpRequestChips helpRequest={helpRequest} />
    </ListRow>
  );
});

function isListedWhenCollapsed({ state, isHurt, hasUnseenChange }) {
  return isHurt || hasUnseenChange || state === 'cancelled';
}

function BuildingGroup({ group, isExpanded, selectedId, onToggle, onMessage }) {
  const listedRequests = group.helpRequests.filter(
    (helpRequest) =>
      isExpanded || isListedWhenCollapsed(helpRequest) || helpRequest.id === selectedId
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
          group.helpRequests.some(canReceiveGroupMessage) && (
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

function HelpRequestRows({ helpRequests, grouping, selectedId }) {
  const [messagedGroup, setMessagedGroup] = useState(null);
  const ungroupedRequests = grouping.isGrouped ? [] : helpRequests.toSorted(compareHelpRequests);

  return (
    <>
      {ungroupedRequests.map((helpRequest) => (
        <HelpRequestRow
          key={helpRequest.id}
          helpRequest={helpRequest}
          isSelected={helpRequest.id === selectedId}
        />
      ))}
      {grouping.groups.map((group) => (
        <BuildingGroup
          key={group.id}
          group={group}
          isExpanded={group.id === grouping.expandedId}
          selectedId={selectedId}
          onToggle={() => grouping.toggleGroup(group.id)}
          onMessage={() => setMessagedGroup(group)}
        />
      ))}
      {messagedGroup && (
        <GroupMessageDialog
          group={messagedGroup}
          helpRequests={helpRequests}
          onClose={() => setMessagedGroup(null)}
        />
      )}
    </>
  );
}

function sortOldestFirst(records, timeField) {
  return records.toSorted((first, second) => first[timeField].localeCompare(second[timeField]));
}

function sortAlarmingFirst(walks) {
  return walks.toSorted((first, second) => second.isAlarming - first.isAlarming);
}

function QueueHeader({ grouping: { canGroup, isGrouped, setIsGrouped } }) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', minHeight: 28, px: 0.5, flexShrink: 0 }}>
      <Typography component="h2" variant="subtitle2" color="textSecondary" sx={{ flexGrow: 1 }}>
        Needs attention
      </Typography>
      {canGroup && (
        <FormControlLabel
          label="Group by building"
          checked={isGrouped}
          onChange={(event, isChecked) => setIsGrouped(isChecked)}
          control={<Switch size="small" />}
          slotProps={{ typography: { variant: 'body2' } }}
          sx={{ m: 0 }}
        />
      )}
    </Stack>
  );
}

export function Queue({ queue, grouping, selectedId }) {
  const { helpRequests, walks, capDrafts, missedAlerts, chats, tips, counts, isPending, error } =
    queue;
  const isEmpty = [helpRequests, walks, capDrafts, missedAlerts, chats, tips].every(
    ({ length }) => length === 0
  );

  return (
    <>
      <QueueHeader grouping={grouping} />
      <ErrorAlert error={error} title="This queue may be incomplete." onRetry={refreshQueries} />
      <RowList label="Needs attention">
        <HelpRequestRows helpRequests={helpRequests} grouping={grouping} selectedId={selectedId} />
        {sortAlarmingFirst(sortOldestFirst(walks, 'flaggedAt')).map((walk) => (
          <WalkRow
            key={walk.id}
            walk={walk}
            to={`/?walk=${walk.id}`}
            isSelected={walk.id === selectedId}
          />
        ))}
        {/* The server lists emergencies first. */}
        {capDrafts.map((draft) => (
          <CapDraftRow key={draft.id} draft={draft} />
        ))}
        {missedAlerts.map((missedAlert) => (
          <ScheduledAlertRow key={missedAlert.id} scheduledAlert={missedAlert} />
        ))}
        {sortAlarmingFirst(sortOldestFirst(chats, 'waitingSince')).map((conversation) => (
          <ChatRow key={conversation.id} conversation={conversation} titlePrefix="Chat · " />
        ))}
        {sortAlarmingFirst(sortOldestFirst(tips, 'createdAt')).map((tip) => (
          <TipRow key={tip.id} tip={tip} titlePrefix="Tip · " />
        ))}
      </RowList>
      {counts.unlistedTips > 0 && (
        <Button component={Link} to="/tips?status=received">
          See {formatCount(counts.unlistedTips, 'earlier new tip')}
        </Button>
      )}
      {isPending && <LoadingState />}
      {isEmpty && !isPending && !error && (
        <EmptyState
          icon={mdiShieldCheck}
          title="Nothing needs attention"
          description="Help requests, flagged walks, chats and tips appear here as they arrive. Keep this console open."
        />
      )}
    </>
  );
}
