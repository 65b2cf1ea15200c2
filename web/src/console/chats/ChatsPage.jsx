import { mdiForum, mdiForumOutline } from '@mdi/js';
import { Button, Tab, Tabs, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';

import { ChatRow, ROLE_LABELS, useChatTitle } from './ChatRow.jsx';
import { ChatThread } from './thread/ChatThread.jsx';
import { CONVERSATIONS_PATH } from './thread/ReplyOutbox.jsx';
import { sendRequest } from '../../ui/request.js';
import { AlarmWordNotice } from '../alarm/AlarmWordNotice.jsx';
import { useApiMutation } from '../api/useApiMutation.js';
import { Page } from '../components/layout/Page.jsx';
import { SelectionPrompt } from '../components/layout/SelectionPrompt.jsx';
import { ColumnCard, Sheet, SheetActions } from '../components/layout/Sheet.jsx';
import { SplitView } from '../components/layout/SplitView.jsx';
import { RowList } from '../components/lists/ListRow.jsx';
import { PagedList } from '../components/lists/PagedList.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

function ChatSheet({ conversation }) {
  const { id, memberRole, lastMessageAt } = conversation;
  const isOpen = conversation.status === 'open';
  const statusMutation = useApiMutation(
    (body) => sendRequest(`${CONVERSATIONS_PATH}/${id}`, { method: 'PATCH', body }),
    { refreshPaths: [CONVERSATIONS_PATH], hasErrorToast: true }
  );

  return (
    <>
      <SheetActions>
        <Typography variant="subtitle1" sx={{ flexGrow: 1 }}>
          {useChatTitle(conversation)}
        </Typography>
        <Button
          variant="outlined"
          loading={statusMutation.isPending}
          onClick={() =>
            statusMutation.mutate(
              isOpen ? { status: 'closed', seenUntil: lastMessageAt } : { status: 'open' }
            )
          }>
          {isOpen ? 'Close chat' : 'Reopen chat'}
        </Button>
      </SheetActions>
      <AlarmWordNotice listPath={CONVERSATIONS_PATH} record={conversation} />
      <ChatThread
        conversationId={id}
        memberName={ROLE_LABELS[memberRole]}
        memberLanguage={conversation.memberLanguage}
        readOnlyReason={isOpen ? null : 'This chat is closed. Reopen it to reply.'}
      />
    </>
  );
}

function Inbox({ selectedId }) {
  const [status, setStatus] = useState('open');

  return (
    <>
      <Tabs
        value={status}
        onChange={(event, value) => setStatus(value)}
        aria-label="Chat status"
        sx={{ flexShrink: 0, borderBottom: 1, borderColor: 'divider' }}>
        <Tab value="open" label="Open" />
        <Tab value="closed" label="Closed" />
      </Tabs>
      <PagedList
        queryKey={[CONVERSATIONS_PATH, { status }]}
        timeField="lastMessageAt"
        empty={
          <EmptyState
            icon={mdiForumOutline}
            title={`No ${status} chats`}
            description="A chat opens when someone writes from the app, and stays open until you close it."
          />
        }>
        {(conversations) => (
          <RowList label="Chats">
            {conversations.map((conversation) => (
              <ChatRow
                key={conversation.id}
                conversation={conversation}
                isSelected={conversation.id === selectedId}
              />
            ))}
          </RowList>
        )}
      </PagedList>
    </>
  );
}

function ChatCard({ conversationId }) {
  const query = useQuery({ queryKey: [CONVERSATIONS_PATH, conversationId] });
  return (
    <ColumnCard>
      <Sheet title="Chat" closeTo="/chats">
        <QueryResult query={query}>
          {(conversation) => <ChatSheet conversation={conversation} />}
        </QueryResult>
      </Sheet>
    </ColumnCard>
  );
}

export function ChatsPage() {
  const { conversationId } = useParams();

  return (
    <Page title="Chats" isFullHeight>
      <SplitView
        hasSelection={Boolean(conversationId)}
        list={<Inbox selectedId={conversationId} />}>
        {conversationId ? (
          <ChatCard key={conversationId} conversationId={conversationId} />
        ) : (
          <SelectionPrompt
            icon={mdiForum}
            title="Choose a chat"
            description="The person sees that their messages were read once you open it."
          />
        )}
      </SplitView>
    </Page>
  );
}
