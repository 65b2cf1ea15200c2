import { mdiBookOpenVariant } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { AddButton } from '../../components/buttons/AddButton.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

function GuideRow({ guide: { id, title, translations, isPublished, updatedAt } }) {
  const { formatDate } = useTimeFormat();
  const languageText = translations.es ? 'English and Spanish' : 'English only';
  return (
    <ListRow
      to={`/guides/${id}`}
      icon={mdiBookOpenVariant}
      title={title}
      subtitle={`${languageText} · Updated ${formatDate(updatedAt)}`}
      trailing={
        isPublished ? <StatusChip label="Published" tone="success" /> : <StatusChip label="Draft" />
      }
    />
  );
}

export function GuideListPage() {
  const guidesQuery = useQuery({ queryKey: ['/staff/guides'] });
  return (
    <Page
      title="Guides"
      actions={
        <AddButton component={Link} to="/guides/new">
          New guide
        </AddButton>
      }>
      <Introduction>
        Published guides are stored on every phone, for reading offline. Check each draft against
        your district’s procedures first.
      </Introduction>
      <QueryResult
        query={guidesQuery}
        empty={
          <EmptyState
            icon={mdiBookOpenVariant}
            title="No guides"
            description="Write one for each emergency that people should be ready for."
          />
        }>
        {(guides) => (
          <RowList label="Guides">
            {guides.map((guide) => (
              <GuideRow key={guide.id} guide={guide} />
            ))}
          </RowList>
        )}
      </QueryResult>
    </Page>
  );
}
