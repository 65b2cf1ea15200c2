import { mdiForum } from '@mdi/js';
import { Button } from '@mui/material';
import { useNavigate } from 'react-router';

import { TIPS_PATH } from './tipLabels.js';
import { useRecordAction } from '../api/useRecordAction.js';
import { CONVERSATIONS_PATH, getReplyDraftName } from '../chats/thread/ReplyOutbox.jsx';
import { useStoredStateUpdater } from '../components/forms/useStoredState.js';
import { Icon } from '../components/icons/Icon.jsx';

const QUOTATIONS = { en: 'About your tip', es: 'Sobre tu reporte' };

/** Opens the chat of a tip's sender, with a reply that starts with the tip's code. */
export function MessageSenderButton({ tip: { id, refCode } }) {
  const navigate = useNavigate();
  const updateStoredState = useStoredStateUpdater();
  const mutation = useRecordAction({
    listPath: TIPS_PATH,
    id,
    action: 'conversation',
    refreshPaths: [TIPS_PATH, CONVERSATIONS_PATH],
    hasErrorToast: true,
  });

  function openChat({ conversationId, language }) {
    updateStoredState(getReplyDraftName(conversationId), (draft = '') =>
      draft.includes(refCode) ? draft : `${QUOTATIONS[language]} ${refCode}: ${draft}`
    );
    navigate(`/chats/${conversationId}`);
  }

  return (
    <Button
      variant="outlined"
      startIcon={<Icon path={mdiForum} />}
      loading={mutation.isPending}
      onClick={() => mutation.mutate({}, { onSuccess: openChat })}
      sx={{ alignSelf: 'start', flexShrink: 0, displayPrint: 'none' }}>
      Message the sender
    </Button>
  );
}
