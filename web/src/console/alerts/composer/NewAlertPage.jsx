import { useNavigate, useSearchParams } from 'react-router';

import { AlertComposer } from './AlertComposer.jsx';
import { Page } from '../../components/layout/Page.jsx';

export function NewAlertPage() {
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();
  const mode = searchParams.get('mode') === 'test' ? 'test' : 'live';
  // An alert that starts from a help request or a tip has its own draft, so that an earlier draft
  // cannot replace its campus.
  const draftName = `alert:${searchParams.get('from') ?? mode}`;

  return (
    <Page title={mode === 'test' ? 'New test' : 'New alert'} backTo="/alerts">
      <AlertComposer
        key={draftName}
        path="/staff/alerts"
        draftName={draftName}
        initialValues={{
          mode,
          campusIds: searchParams.getAll('campus'),
          senderBuildingId: searchParams.get('senderBuilding'),
        }}
        hasTemplates
        canSchedule
        // If the mode could change, "Send a test" could restore a stored draft whose `mode` is
        // 'live'.
        isModeFixed={mode === 'test'}
        onSent={({ id }) => navigate(`/alerts/${id}`, { replace: true })}
      />
    </Page>
  );
}
