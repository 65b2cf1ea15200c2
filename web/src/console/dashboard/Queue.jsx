import { mdiChevronDown, mdiChevronUp, mdiMessageText, mdiShieldCheck } from '@mdi/js';
import { Box, Button, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { describeEscortRoute } from '@quadlight/common/helpTimeline.js';
import { describeRoom } from '@quadlight/common/rooms.js';
import { formatCount } from '@quadlight/common/text.js';
import { memo, useState } from 'react';
import { Link } from 'react-router';

import { GroupMessageDialog } from './GroupMessageDialog.jsx';
import { useOpenStepCount } from '../admin/setup/useSetupSteps.js';
import { CapDraftRow } from '../alerts/capDrafts/CapDraftRow.jsx';
import { ScheduledAlertRow } from '../alerts/scheduled/ScheduledAlertRow.jsx';
import { useCampusName } from '../api/directory.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { ChatRow } from '../chats/ChatRow.jsx';
import { IconAction } from '../components/buttons/IconAction.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { ListRow } from '../components/lists/ListRow.jsx';
import { VirtualList } from '../components/lists/VirtualList.jsx';
import { PositionQuality } from '../components/maps/PositionSummary.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { LoadingState } from '../components/status/LoadingState.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { HelpRequestChips } from '../helpRequests/HelpRequestChips.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import {
  canReceiveGroupMessage,
  isRoutineEscort,
  needsUrgentAttention,
} from '../helpRequests/helpRequestRules.js';
import {
  describeLocation,
  describeRequest,
  getGroupAppearance,
  getRequestAppearance,
  getRequestTitle,
  summarizeGroup,
} from '../helpRequests/helpRequestText.js';
import { TipRow } from '../tips/TipRow.jsx';
import { WalkRow } from '../walks/WalkRow.jsx';

const HelpRequestRow = memo(function HelpRequestRow({ helpRequest, isSelected }) {
  const { id, room, roomBuildingName, requestedAt, positionAt, lastMessageBody } = helpRequest;
  const location = describeLocation(helpRequest, useCampusName());
  const escortRoute = describeEscortRoute(helpRequest);

  return (
    <ListRow
      {...getRequestAppearance(helpRequest)}
      to={`/?request=${id}`}
      title={getRequestTitle(helpRequest)}
      subtitle={room ? `${location} · ${describeRoom(room, roomBuildingName)}` : location}
      trailing={<ElapsedTime since={requestedAt} />}
      isUrgent={needsUrgentAttention(helpRequest)}
      isSelected={isSelected}>
      {positionAt && <PositionQuality position={helpRequest} positionAt={positionAt} />}
      <Typography
        variant="subtitle2"
        color={needsUrgentAttention(helpRequest) ? 'error' : 'textPrimary'}>
        {describeRequest(helpRequest)}
      </Typography>
      {escortRoute && <UserText variant="body2">{escortRoute}</UserText>}
      {lastMessageBody && (
        <UserText variant="body2" maxLineCount={3}>
          “{lastMessageBody}”
        </UserText>
      )}
      <HelpRequestChips helpRequest={helpRequest} />
    </ListRow>
  );
});

const GROUP_MEMBER_STYLE = { ml: 1, pl: 1, borderLeft: 2, borderColor: 'divider' };

function isListedWhenCollapsed({ state, isHurt, hasUnseenChange }) {
  return isHurt || hasUnseenChange || state === 'cancelled';
}

function GroupRow({ group, isExpanded, onToggle, onMessage }) {
  return (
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
  );
}

/** Returns a `{id, renderRow}` for each of `records`, so that one list can hold every kind. */
function createItems(records, renderRow) {
  return records.map((record) => ({ id: record.id, renderRow: () => renderRow(record) }));
}

function listHelpRequestItems(helpRequests, { grouping, selectedId, onMessage }) {
  const renderRequest = (helpRequest) => (
    <HelpRequestRow helpRequest={helpRequest} isSelected={helpRequest.id === selectedId} />
  );
  if (!grouping.isGrouped) {
    const urgentRequests = helpRequests.filter((helpRequest) => !isRoutineEscort(helpRequest));
    return createItems(urgentRequests.sort(compareHelpRequests), renderRequest);
  }
  return grouping.groups.flatMap((group) => {
    const isExpanded = group.id === grouping.expandedId;
    const listedRequests = group.helpRequests.filter(
      (helpRequest) =>
        isExpanded || isListedWhenCollapsed(helpRequest) || helpRequest.id === selectedId
    );
    return [
      ...createItems([group], () => (
        <GroupRow
          group={group}
          isExpanded={isExpanded}
          onToggle={() => grouping.toggleGroup(group.id)}
          onMessage={() => onMessage(group)}
        />
      )),
      ...createItems(listedRequests, (helpRequest) => (
        <Box sx={GROUP_MEMBER_STYLE}>{renderRequest(helpRequest)}</Box>
      )),
    ];
  });
}

function sortOldestFirst(records, timeField) {
  return records.toSorted((first, second) => first[timeField].localeCompare(second[timeField]));
}

function sortAlarmingFirst(walks) {
  return walks.toSorted((first, second) => second.isAlarming - first.isAlarming);
}

function listChatAndTipItems({ chats, tips }, isIncluded) {
  return [
    ...createItems(sortOldestFirst(chats.filter(isIncluded), 'waitingSince'), (conversation) => (
      <ChatRow conversation={conversation} titlePrefix="Chat · " />
    )),
    ...createItems(sortOldestFirst(tips.filter(isIncluded), 'createdAt'), (tip) => (
      <TipRow tip={tip} titlePrefix="Tip · " />
    )),
  ];
}

function listOtherItems({ walks, capDrafts, missedAlerts, escorts, chats, tips }, selectedId) {
  return [
    ...createItems(sortAlarmingFirst(sortOldestFirst(walks, 'flaggedAt')), (walk) => (
      <WalkRow walk={walk} to={`/?walk=${walk.id}`} isSelected={walk.id === selectedId} />
    )),
    // The server lists emergencies first.
    ...createItems(capDrafts, (draft) => <CapDraftRow draft={draft} />),
    ...createItems(missedAlerts, (alert) => <ScheduledAlertRow scheduledAlert={alert} />),
    ...listChatAndTipItems({ chats, tips }, (record) => record.isAlarming),
    ...createItems(escorts.toSorted(compareHelpRequests), (escort) => (
      <HelpRequestRow helpRequest={escort} isSelected={escort.id === selectedId} />
    )),
    ...listChatAndTipItems({ chats, tips }, (record) => !record.isAlarming),
  ];
}

function QueueSwitch({ label, isChecked, onChange }) {
  return (
    <FormControlLabel
      label={label}
      checked={isChecked}
      onChange={({ target }) => onChange(target.checked)}
      control={<Switch size="small" />}
      slotProps={{ typography: { variant: 'body2' } }}
      sx={{ m: 0 }}
    />
  );
}

function QueueHeader({ filter, grouping }) {
  return (
    <Stack
      direction="row"
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 1.5,
        minHeight: 28,
        px: 0.5,
        flexShrink: 0,
      }}>
      <Typography component="h2" variant="subtitle2" color="textSecondary" sx={{ flexGrow: 1 }}>
        Needs attention
      </Typography>
      {grouping.canGroup && (
        <QueueSwitch
          label="Group by building"
          isChecked={grouping.isGrouped}
          onChange={grouping.setIsGrouped}
        />
      )}
      {filter.isAvailable && (
        <QueueSwitch
          label={`Hide ${filter.newDeviceCount.toLocaleString()} from newly set up phones`}
          isChecked={filter.isActive}
          onChange={filter.setIsActive}
        />
      )}
    </Stack>
  );
}

function SetupButton() {
  const openStepCount = useOpenStepCount();
  return (
    openStepCount > 0 && (
      <Button component={Link} to="/setup" variant="outlined">
        Finish setting up: {formatCount(openStepCount, 'step')} left
      </Button>
    )
  );
}

export function Queue({ queue, filter, grouping, selectedId }) {
  const { helpRequests, counts, isPending, error } = queue;
  const [messagedGroup, setMessagedGroup] = useState(null);
  const escorts = grouping.isGrouped ? [] : filter.visibleRequests.filter(isRoutineEscort);
  const items = [
    ...listHelpRequestItems(filter.visibleRequests, {
      grouping,
      selectedId,
      onMessage: setMessagedGroup,
    }),
    ...listOtherItems({ ...queue, escorts }, selectedId),
  ];
  const isEmpty = items.length === 0 && helpRequests.length === 0;

  return (
    <>
      <QueueHeader filter={filter} grouping={grouping} />
      <ErrorAlert error={error} title="This queue may be incomplete." onRetry={refreshQueries} />
      {!isEmpty && (
        <VirtualList
          label="Needs attention"
          items={items}
          renderItem={({ renderRow }) => renderRow()}
        />
      )}
      {messagedGroup && (
        <GroupMessageDialog
          group={messagedGroup}
          helpRequests={helpRequests}
          onClose={() => setMessagedGroup(null)}
        />
      )}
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
          action={<SetupButton />}
        />
      )}
    </>
  );
}
