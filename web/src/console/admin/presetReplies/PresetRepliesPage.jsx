import { mdiMessageFlashOutline, mdiPencil } from '@mdi/js';
import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { presetReplySchema } from '@quadlight/common/schemas/messages.js';
import { truncateText } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';

import { PRESET_REPLIES_PATH } from '../../chats/thread/PresetMenu.jsx';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

const NAME_LENGTH = 40;
const EMPTY_PRESET = { body: '', translations: { es: { body: '' } } };
const FIELD_PROPS = { maxLength: MESSAGE_MAX_LENGTH, multiline: true, minRows: 2 };

function PresetDialog({ preset = EMPTY_PRESET, onClose }) {
  const savePreset = useSaveRecord({
    path: PRESET_REPLIES_PATH,
    record: preset,
    refreshPaths: [PRESET_REPLIES_PATH],
    successMessage: 'Preset reply saved',
  });

  return (
    <FormDialog
      title={preset.id ? 'Edit preset reply' : 'Add a preset reply'}
      schema={presetReplySchema}
      defaultValues={{ body: preset.body, translations: preset.translations }}
      onSubmit={savePreset}
      onClose={onClose}>
      <FormTextField {...FIELD_PROPS} name="body" label="English" autoFocus />
      <FormTextField
        {...FIELD_PROPS}
        name="translations.es.body"
        label="Spanish"
        slotProps={{ htmlInput: { lang: 'es' } }}
      />
    </FormDialog>
  );
}

function PresetRow({ preset: { id, body, translations }, onEdit }) {
  const name = truncateText(body, NAME_LENGTH);
  return (
    <ListRow
      icon={mdiMessageFlashOutline}
      title={body}
      subtitle={<span lang="es">{translations.es.body}</span>}
      actions={
        <>
          <IconAction icon={mdiPencil} label="Edit" subject={name} onClick={onEdit} />
          <DeleteButton name={name} listPath={PRESET_REPLIES_PATH} id={id}>
            Messages that were already sent stay as they are.
          </DeleteButton>
        </>
      }
    />
  );
}

export function PresetRepliesPage() {
  const presetsQuery = useQuery({ queryKey: [PRESET_REPLIES_PATH] });
  const [dialog, openDialog] = useDialog();

  return (
    <Page
      title="Preset replies"
      actions={<AddButton onClick={() => openDialog(PresetDialog)}>Add reply</AddButton>}>
      <Introduction>
        Dispatchers pick these in a help request or a chat, and the member gets the text in their
        app’s language. The starter replies are model-written, so check both languages.
      </Introduction>
      <QueryResult
        query={presetsQuery}
        empty={
          <EmptyState
            icon={mdiMessageFlashOutline}
            title="No preset replies"
            description="Add the questions and instructions that dispatchers send most."
          />
        }>
        {(presets) => (
          <RowList label="Preset replies">
            {presets.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                onEdit={() => openDialog(PresetDialog, { preset })}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </Page>
  );
}
