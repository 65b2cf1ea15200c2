import { useNavigate, useSearchParams } from 'react-router';

import { AlertComposer } from './AlertComposer.jsx';
import { Page } from '../../components/layout/Page.jsx';

export function NewAlertPage() {
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();
  const mode = searchParams.get('mode') === 'test' ? 'test' : 'live';

  return (
    <Page title={mode === 'test' ? 'New test' : 'New alert'} backTo="/alerts">
      <AlertComposer
        key={mode}
        path="/staff/alerts"
        draftName={`alert:${mode}`}
        initialValues={{ mode }}
        hasTemplates
        // If the mode could change, "Send a test" could restore a stored draft whose `mode` is
        // 'live'.
        isModeFixed={mode === 'test'}
        onSent={({ id }) => navigate(`/alerts/${id}`, { replace: true })}
      />
    </Page>
  );
}
