import { mdiChevronRight, mdiSchool } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { NewCampusDialog } from './NewCampusDialog.jsx';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { formatCount } from '../../components/text/countFormat.js';

export function CampusListPage() {
  const campusesQuery = useQuery({ queryKey: ['/staff/campuses'] });
  const [dialog, openDialog] = useDialog();

  const addButton = (
    <AddButton
      disabled={!campusesQuery.data}
      onClick={() => openDialog(NewCampusDialog, { campuses: campusesQuery.data })}>
      Add campus
    </AddButton>
  );
  const emptyState = (
    <EmptyState
      icon={mdiSchool}
      title="No campuses yet"
      description="Add one with its name, police number and coordinates. People can then choose it in the app."
    />
  );

  return (
    <Page title="Campuses" actions={addButton}>
      <QueryResult query={campusesQuery} empty={emptyState}>
        {(campuses) => (
          <RowList label="Campuses">
            {campuses.map(({ id, name, deviceCount, mailingLists }) => (
              <ListRow
                key={id}
                to={`/campuses/${id}`}
                icon={mdiSchool}
                title={name}
                subtitle={`${formatCount(deviceCount, 'phone')} · ${formatCount(mailingLists.length, 'mailing list')}`}
                trailing={<Icon path={mdiChevronRight} />}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </Page>
  );
}
