import { mdiForum } from '@mdi/js';

import { useCampusName } from '../api/directory.js';
import { ListRow } from '../components/lists/ListRow.jsx';
import { CountBadge } from '../components/status/CountBadge.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { UserText } from '../components/text/UserText.jsx';

// The `staff` label says "College", so that dispatchers do not mistake the member for a console
// user.
export const ROLE_LABELS = { student: 'Student', faculty: 'Faculty', staff: 'College staff' };

export function useChatTitle({ memberRole, campusId }) {
  return `${ROLE_LABELS[memberRole]}, ${useCampusName()(campusId)}`;
}

export function ChatRow({ conversation, titlePrefix = '', isSelected }) {
  const { id, unreadCount, waitingSince, lastMessageAt, lastSender, lastStaffName } = conversation;

  return (
    <ListRow
      to={`/chats/${id}`}
      icon={mdiForum}
      tone={waitingSince ? 'primary' : 'neutral'}
      title={`${titlePrefix}${useChatTitle(conversation)}`}
      subtitle={conversation.isAlarming && 'Has an alarm word'}
      isUrgent={conversation.isAlarming}
      isSelected={isSelected}
      trailing={
        <>
          <span>
            {waitingSince && 'Waiting '}
            <ElapsedTime since={waitingSince ?? lastMessageAt} />
          </span>
          <CountBadge count={unreadCount} suffix="unread" />
        </>
      }>
      <UserText variant="body2" color="textSecondary" maxLineCount={2}>
        {lastSender === 'staff' && `${lastStaffName}: `}
        {conversation.lastMessageBody}
      </UserText>
    </ListRow>
  );
}
