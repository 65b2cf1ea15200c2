import { Alert, Link } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link as RouterLink, useNavigate, useParams } from 'react-router';

import { DRAFT_TITLES } from './CapDraftRow.jsx';
import { DraftEditor } from './DraftEditor.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { CAP_DRAFTS_QUERY } from '../../live/useQueue.js';

function RemovalNotice() {
  return (
    <Alert severity="warning">
      <strong>This message is no longer waiting.</strong> It was sent or dismissed, or its sender
      replaced it. Any newer one is on the{' '}
      <Link component={RouterLink} to="/">
        Dashboard
      </Link>
      .
    </Alert>
  );
}

export function CapDraftPage() {
  const { draftId } = useParams();
  const navigate = useNavigate();
  const query = useQuery(CAP_DRAFTS_QUERY);
  const pendingDraft = query.data?.find(({ id }) => id === draftId);
  // The editor outlasts its draft, which can leave the queue during typing or sending.
  const [lastDraft, setLastDraft] = useState(null);
  if (pendingDraft && pendingDraft !== lastDraft) {
    setLastDraft(pendingDraft);
  }
  const draft = lastDraft?.id === draftId ? lastDraft : null;

  return (
    <Page title={DRAFT_TITLES[draft?.kind ?? 'alert']} backTo="/">
      <QueryResult query={query}>{() => !pendingDraft && <RemovalNotice />}</QueryResult>
      {draft && (
        <DraftEditor
          key={draftId}
          draft={draft}
          isPending={Boolean(pendingDraft)}
          onSent={({ id }) => navigate(`/alerts/${id}`, { replace: true })}
        />
      )}
    </Page>
  );
}
