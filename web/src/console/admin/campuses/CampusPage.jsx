import { Tab, Tabs } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';

import { CampusDetails } from './CampusDetails.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { NotFoundPage } from '../../shell/ErrorPages.jsx';
import { ContactList } from '../contacts/ContactList.jsx';
import { MapImport } from '../mapImport/MapImport.jsx';
import { MapEditor } from '../mapPoints/MapEditor.jsx';

const TABS = [
  { path: 'map', label: 'Map', Panel: MapEditor },
  { path: 'import', label: 'Import', Panel: MapImport },
  { path: 'contacts', label: 'Contacts', Panel: ContactList },
  { path: 'details', label: 'Details', Panel: CampusDetails },
];

export function CampusPage() {
  const { campusId, tabPath = 'map' } = useParams();
  const campusesQuery = useQuery({ queryKey: ['/staff/campuses'] });
  const campus = campusesQuery.data?.find(({ id }) => id === campusId);
  const tab = TABS.find(({ path }) => path === tabPath);

  if (!tab || (campusesQuery.data && !campus)) {
    return <NotFoundPage />;
  }
  return (
    <Page title={campus?.name ?? 'Campus'} backTo="/campuses" isFullHeight={tabPath === 'map'}>
      <Tabs
        value={tabPath}
        aria-label="Campus sections"
        sx={{ flexShrink: 0, borderBottom: 1, borderColor: 'divider' }}>
        {TABS.map(({ path, label }) => (
          <Tab
            key={path}
            value={path}
            label={label}
            component={Link}
            to={`/campuses/${campusId}/${path}`}
          />
        ))}
      </Tabs>
      <QueryResult query={campusesQuery}>
        {(campuses) => (
          <tab.Panel
            key={campusId}
            campus={campus}
            otherCampuses={campuses.filter(({ id }) => id !== campusId)}
          />
        )}
      </QueryResult>
    </Page>
  );
}
