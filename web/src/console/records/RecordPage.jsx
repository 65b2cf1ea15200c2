import { Button } from '@mui/material';
import { RECORD_TYPE_LABELS } from '@quadlight/common/records.js';
import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';

import { CaseSection } from './CaseSection.jsx';
import { PrintRecordButton } from './PrintRecordButton.jsx';
import { RecordContent } from './RecordContent.jsx';
import { RECORD_STYLES, RECORDS_PATH } from './recordLabels.js';
import { Columns } from '../components/layout/Columns.jsx';
import { Page } from '../components/layout/Page.jsx';
import { Section } from '../components/layout/Section.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

function RecordColumns({ record }) {
  const { pagePath } = RECORD_STYLES[record.type];
  const pageLink = pagePath && (
    <Button component={Link} to={`${pagePath}/${record.id}`} sx={{ displayPrint: 'none' }}>
      {record.type === 'chat' ? 'Reply' : 'Add a note'}
    </Button>
  );
  return (
    <Columns firstWidth="1.6fr" sx={{ alignItems: 'start' }}>
      <Section title={record.title} actions={pageLink}>
        <RecordContent record={record} />
      </Section>
      <CaseSection recordId={record.id} />
    </Columns>
  );
}

export function RecordPage() {
  const { recordId } = useParams();
  const query = useQuery({ queryKey: [RECORDS_PATH, recordId], staleTime: 0 });
  const title = query.data && `${RECORD_TYPE_LABELS[query.data.type]} record`;
  return (
    <Page
      title={title ?? 'Record'}
      backTo="/records"
      actions={query.data && <PrintRecordButton recordId={recordId} />}>
      <QueryResult query={query}>{(record) => <RecordColumns record={record} />}</QueryResult>
    </Page>
  );
}
