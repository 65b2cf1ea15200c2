import { mdiBookOpenVariant } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { AddButton } from '../../components/AddButton.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Introduction } from '../../components/Introduction.jsx';
import { ListRow, RowList } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryResult } from '../../components/QueryResult.jsx';
import { StatusChip } from '../../components/StatusChip.jsx';
import { useTimeFormat } from '../../components/useTimeFormat.js';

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
