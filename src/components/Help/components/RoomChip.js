import { helpDetailsSchema } from '@quadlight/common/schemas/helpRequests.js';
import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { saveHelpDetails } from '../../../state/help/actions.js';
import { Button } from '../../ui/Button.js';
import { Chip } from '../../ui/Chip.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { TextField } from '../../ui/form/TextField.js';
import { useSchemaForm } from '../../ui/form/useSchemaForm.js';

const roomSchema = helpDetailsSchema.pick({ room: true });

/** The form state is held outside the sheet, so that closing the sheet keeps the input. */
export function RoomChip({ room }) {
  const { t } = useTranslation();
  const store = useStore();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useSchemaForm(roomSchema, {
    values: { room },
    resetOptions: { keepDirtyValues: true },
  });

  const submitRoom = handleSubmit((changes) => {
    saveHelpDetails(store, changes);
    setIsEditing(false);
  });

  return (
    <>
      <Chip
        tone="info"
        icon="door"
        label={room || t('help.room.label')}
        aria-label={room ? t('help.room.value', { room }) : t('help.room.label')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ModalSheet
          title={t('help.room.title')}
          onClose={() => setIsEditing(false)}
          footer={<Button label={t('help.room.send')} onPress={submitRoom} />}>
          <TextField
            control={control}
            name="room"
            label={t('help.room.label')}
            hint={t('help.room.hint')}
            // A keyboard that is already open emits no show event, so it would cover the sheet.
            autoFocus={!Keyboard.isVisible()}
            enterKeyHint="send"
            onSubmitEditing={submitRoom}
          />
        </ModalSheet>
      )}
    </>
  );
}
