import { mdiChevronRight, mdiSchool } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { NewCampusDialog } from './NewCampusDialog.jsx';
import { AddButton } from '../../components/AddButton.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow, RowList } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryResult } from '../../components/QueryResult.jsx';
import { formatCount } from '../../components/countFormat.js';
import { useDialog } from '../../components/useDialog.jsx';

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
