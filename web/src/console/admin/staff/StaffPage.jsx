import { SECOND_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';

import { AccountLinkDialog } from './AccountLinkDialog.jsx';
import { InvitationDialog } from './InvitationDialog.jsx';
import { StaffUserRow } from './StaffUserRow.jsx';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

// No event reports the result of a link's mail.
const POLL_INTERVAL_MS = 3 * SECOND_MS;

export function StaffPage() {
  const staffUsersQuery = useQuery({
    queryKey: ['/staff/users'],
    refetchInterval: POLL_INTERVAL_MS,
  });
  const [dialog, openDialog] = useDialog();
  const showLink = (staffUser, link) => openDialog(AccountLinkDialog, { staffUser, link });

  return (
    <Page
      title="Staff"
      actions={
        <AddButton onClick={() => openDialog(InvitationDialog, { onLink: showLink })}>
          Invite
        </AddButton>
      }>
      <QueryResult query={staffUsersQuery}>
        {(staffUsers) => (
          <RowList label="Staff">
            {staffUsers.map((staffUser) => (
              <StaffUserRow
                key={staffUser.id}
                staffUser={staffUser}
                onLink={showLink}
                openDialog={openDialog}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </Page>
  );
}
