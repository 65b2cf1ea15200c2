import { Box, Typography } from '@mui/material';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import { formatCount } from '@quadlight/common/text.js';
import { useState } from 'react';

import { createId } from '../../api/createId.js';
import { GroupMessageField } from '../../chats/GroupMessageField.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useToast } from '../../components/status/Toast.jsx';
import { useIncidentAction, useIncidentQuery } from '../incidentQueries.js';
import { describePeople, getRoomName } from '../incidentRules.js';

/** Messages `area`, or only its `room`. The server works out the recipients again when it sends. */
export function AreaMessageDialog({ area: initialArea, room, onClose }) {
  const area = useIncidentQuery('area', { areaId: initialArea.id }).data ?? initialArea;
  const rooms = area.rooms.filter(
    ({ roomKey, phoneCount }) => phoneCount > 0 && (!room || roomKey === room.roomKey)
  );
  const phoneCount = room ? (rooms[0]?.phoneCount ?? 0) : area.phoneCount;
  const mutation = useIncidentAction('messages');
  const showToast = useToast();
  const [preset, setPreset] = useState(null);
  const [idsByBody] = useState(() => new Map());

  async function sendMessage({ body }) {
    idsByBody.set(body, idsByBody.get(body) ?? createId());
    const { sentCount } = await mutation.mutateAsync({
      id: idsByBody.get(body),
      areaId: area.id,
      roomKey: room?.roomKey,
      body,
      translations: body === preset?.body ? preset.translations : undefined,
    });
    showToast(`Message sent to ${formatCount(sentCount, 'phone')}.`);
  }

  return (
    <FormDialog
      title={`Message ${area.name}${room ? ` · ${getRoomName(room)}` : ''}`}
      submitLabel={`Send to ${formatCount(phoneCount, 'phone')}`}
      isSubmitDisabled={phoneCount === 0}
      schema={messageSchema}
      defaultValues={{ body: '' }}
      onSubmit={sendMessage}
      onClose={onClose}>
      <Typography>
        {phoneCount > 0
          ? 'It goes to everyone here who needs help or is sheltering when you send it, and acknowledges no request.'
          : 'Nobody here needs help or is sheltering any more.'}
      </Typography>
      <Box
        component="ul"
        aria-label="Recipients"
        tabIndex={0}
        sx={{ height: room ? 24 : 110, m: 0, pl: 2.5, overflowY: 'auto' }}>
        {rooms.map((recipientRoom) => (
          <li key={recipientRoom.roomKey}>
            <strong>{getRoomName(recipientRoom)}</strong>:{' '}
            {formatCount(recipientRoom.phoneCount, 'phone')} · {describePeople(recipientRoom)}
          </li>
        ))}
      </Box>
      <GroupMessageField preset={preset} onPresetSelect={setPreset} />
    </FormDialog>
  );
}
