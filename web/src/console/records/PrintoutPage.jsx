import { mdiMagnify } from '@mdi/js';
import { RECORD_TYPE_LABELS } from '@quadlight/common/records.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { RecordContent } from './RecordContent.jsx';
import { RECORDS_PATH } from './recordLabels.js';
import { useCampusName, useDistrict } from '../api/directory.js';
import { PrintButton } from '../components/buttons/PrintButton.jsx';
import { Page } from '../components/layout/Page.jsx';
import { Section } from '../components/layout/Section.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { getServerNow } from '../live/serverClock.js';
import { useStaffUser } from '../session/SessionGate.jsx';

function Printout({ records, filters }) {
  const [preparedAt] = useState(getServerNow);
  const { formatDateTime } = useTimeFormat();
  const getCampusName = useCampusName();
  const coverFacts = {
    District: useDistrict().data?.name,
    Prepared: `${formatDateTime(preparedAt)} by ${useStaffUser().name}`,
    Result: formatCount(records.length, 'record'),
    Search: filters.search,
    'Case number': filters.caseNumber,
    Type: RECORD_TYPE_LABELS[filters.type],
    Campus: filters.campus && getCampusName(filters.campus),
    'First day': filters.from,
    'Last day': filters.to,
    Hold: filters.isHeld && 'On hold',
  };

  return (
    <>
      <FactList facts={coverFacts} />
      {records.map((record) => (
        <Section
          key={record.id}
          title={`${RECORD_TYPE_LABELS[record.type]} ${record.reference} · ${record.title}`}
          sx={{ breakInside: 'avoid' }}>
          <RecordContent
            record={record}
            extraFacts={{ 'Case number': record.caseNumber, 'On hold': record.hold?.reason }}
          />
        </Section>
      ))}
    </>
  );
}

export function PrintoutPage() {
  const [searchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);
  const query = useQuery({
    queryKey: [RECORDS_PATH, 'printout', filters],
    meta: { isAudited: true },
    staleTime: Infinity,
    gcTime: 0,
  });

  return (
    <Page title="Records printout" backTo="/records" actions={query.isSuccess && <PrintButton />}>
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon={mdiMagnify}
            title="Nothing to print"
            description="Go back and change the filters."
          />
        }>
        {(records) => <Printout records={records} filters={filters} />}
      </QueryResult>
    </Page>
  );
}
