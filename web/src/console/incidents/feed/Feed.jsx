import { mdiArrowUp, mdiChevronDown, mdiSend, mdiTextBoxCheckOutline } from '@mdi/js';
import { Button, IconButton, Menu, MenuItem, Stack, Typography } from '@mui/material';
import { logEntrySchema } from '@quadlight/common/schemas/incidents.js';
import { useRef, useState } from 'react';

import { FeedRow } from './FeedRow.jsx';
import { FEED_PAGE_SIZE, useFeed, useReadReceipts } from './useFeed.js';
import { createId } from '../../api/createId.js';
import { Form, FormError } from '../../components/forms/Form.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useDraftForm } from '../../components/forms/useDraftForm.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { ColumnCard } from '../../components/layout/Sheet.jsx';
import { VirtualList } from '../../components/lists/VirtualList.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { useIncidentAction } from '../incidentQueries.js';
import { useInteraction } from '../usePausedItems.js';

const HEADER_STYLE = {
  flexWrap: { xs: 'wrap', sm: 'nowrap' },
  alignItems: 'center',
  gap: 0.75,
  px: 1.75,
  py: 0.75,
  borderBottom: 1,
  borderColor: 'divider',
  '& button': { minWidth: 0, px: 1.25, whiteSpace: 'nowrap' },
};

function FilterButton({ isSelected, ...buttonProps }) {
  return (
    <Button
      size="small"
      variant={isSelected ? 'contained' : 'outlined'}
      sx={{ flexShrink: 0 }}
      {...buttonProps}
    />
  );
}

/** Returns the table's areas, and those that only `entries` name. */
function listAreaOptions(areas, entries) {
  const entryAreas = entries
    .filter(({ areaId }) => areaId)
    .map(({ areaId, areaName }) => ({ id: areaId, name: areaName }));
  return [...new Map([...areas, ...entryAreas].map((area) => [area.id, area])).values()];
}

function AreaFilter({ area, listOptions, onChange }) {
  const [menu, setMenu] = useState(null);

  function selectArea(nextArea) {
    setMenu(null);
    onChange(nextArea);
  }

  return (
    <>
      <FilterButton
        isSelected={Boolean(area)}
        aria-haspopup="menu"
        endIcon={<Icon path={mdiChevronDown} />}
        onClick={({ currentTarget }) =>
          setMenu({ anchorElement: currentTarget, options: listOptions() })
        }
        sx={{ maxWidth: 170 }}>
        <Typography component="span" variant="inherit" noWrap>
          {area?.name ?? 'Building'}
        </Typography>
      </FilterButton>
      {menu && (
        <Menu open anchorEl={menu.anchorElement} onClose={() => setMenu(null)}>
          <MenuItem onClick={() => selectArea(null)}>Everywhere</MenuItem>
          {menu.options.map((option) => (
            <MenuItem
              key={option.id}
              selected={option.id === area?.id}
              onClick={() => selectArea(option)}>
              {option.name}
            </MenuItem>
          ))}
        </Menu>
      )}
    </>
  );
}

function LogForm({ incidentId }) {
  const { form, discardDraft } = useDraftForm(`log:${incidentId}`, logEntrySchema, { body: '' });
  const mutation = useIncidentAction('log-entries');
  const submitButton = (
    <IconButton
      type="submit"
      color="primary"
      aria-label="Add"
      edge="end"
      loading={mutation.isPending}>
      <Icon path={mdiSend} fontSize="small" />
    </IconButton>
  );

  async function addEntry({ body }) {
    await mutation.mutateAsync({ id: form.getValues('id'), body });
    discardDraft();
  }

  return (
    <Form form={form} onSubmit={addEntry} spacing={0.5} sx={{ px: 1.75, py: 1 }}>
      <FormError />
      <FormTextField
        name="body"
        size="small"
        placeholder="Add to the log"
        autoComplete="off"
        slotProps={{
          htmlInput: { 'aria-label': 'Add to the log', readOnly: mutation.isPending },
          input: { endAdornment: submitButton },
        }}
        // An edited entry needs a new idempotency key, or the server would treat it as a retry.
        onEdit={() => form.setValue('id', createId())}
      />
    </Form>
  );
}

/** The feed pauses while the dispatcher points at it, has scrolled, replies or works through Unread. */
export function Feed({ incident }) {
  const [{ isUnread, area }, setFilters] = useState({ isUnread: false, area: null });
  const listRef = useRef(null);
  const [isInteracting, regionProps] = useInteraction();
  const [isAtTop, setIsAtTop] = useState(true);
  const [replyEntryId, setReplyEntryId] = useState(null);
  const isPaused = isInteracting || !isAtTop || replyEntryId !== null || isUnread;
  const feed = useFeed({ isUnread, areaId: area?.id }, isPaused);
  const { readIds, reportRead } = useReadReceipts();

  function showNewEntries() {
    setReplyEntryId(null);
    feed.showNewEntries();
    listRef.current?.scrollTo({ top: 0 });
  }

  function changeFilters(changes) {
    setFilters({ isUnread, area, ...changes });
    showNewEntries();
  }

  const renderEntry = (entry) => (
    <FeedRow
      entry={entry}
      isUnread={entry.isUnread && !readIds.has(entry.id)}
      isReplying={entry.id === replyEntryId}
      onReply={setReplyEntryId}
      onRead={reportRead}
    />
  );

  return (
    <ColumnCard component="section" aria-label="Feed">
      <Stack direction="row" sx={HEADER_STYLE}>
        {feed.newCount > 0 ? (
          <Button
            size="small"
            variant="contained"
            color="secondary"
            startIcon={<Icon path={mdiArrowUp} />}
            onClick={showNewEntries}
            sx={{ mr: 'auto', flexShrink: 0 }}>
            {feed.newCount >= FEED_PAGE_SIZE ? `${FEED_PAGE_SIZE}+` : feed.newCount} new
          </Button>
        ) : (
          <Typography component="h2" variant="h3" noWrap sx={{ flex: 1 }}>
            Live feed
          </Typography>
        )}
        <FilterButton
          isSelected={!isUnread}
          aria-pressed={!isUnread}
          onClick={() => changeFilters({ isUnread: false })}>
          All
        </FilterButton>
        <FilterButton
          isSelected={isUnread}
          aria-pressed={isUnread}
          onClick={() => changeFilters({ isUnread: true })}>
          Unread {incident.unreadCount.toLocaleString()}
        </FilterButton>
        <AreaFilter
          area={area}
          listOptions={() => listAreaOptions(incident.buildings, feed.entries)}
          onChange={(nextArea) => changeFilters({ area: nextArea })}
        />
      </Stack>
      <Stack
        {...regionProps}
        sx={{ flex: { xs: '0 0 60dvh', lg: '1 1 0' }, minHeight: 0, overflow: 'hidden' }}>
        {feed.entries.length > 0 ? (
          <VirtualList
            ref={listRef}
            label="Live feed"
            items={feed.entries}
            renderItem={renderEntry}
            rowGap={0}
            hasOwnScrollbar
            atTopStateChange={setIsAtTop}
            endReached={feed.loadOlderEntries}
          />
        ) : (
          <QueryResult query={feed.query}>
            {() => (
              <EmptyState
                icon={mdiTextBoxCheckOutline}
                title={isUnread ? 'Everything is read' : 'Nothing from here yet'}
                description="New reports appear as they arrive."
              />
            )}
          </QueryResult>
        )}
        <ErrorAlert error={feed.olderError} onRetry={feed.loadOlderEntries} />
        {feed.entries.length > 0 && (
          <ErrorAlert error={feed.query.error} title="The feed is not updating." />
        )}
      </Stack>
      <LogForm incidentId={incident.id} />
    </ColumnCard>
  );
}
