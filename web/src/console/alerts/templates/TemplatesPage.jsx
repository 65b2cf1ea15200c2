import { mdiFileDocumentEditOutline } from '@mdi/js';
import { Box, Typography } from '@mui/material';
import { listPlaceholders } from '@quadlight/common/placeholders.js';
import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';
import { useWatch } from 'react-hook-form';

import { TEMPLATES_PATH, useTemplates } from './useTemplates.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { GuideField } from '../GuideField.jsx';
import { SeverityChoices } from '../SeverityChoices.jsx';
import { CLERY_CATEGORIES, FOLLOW_UPS, SEVERITIES } from '../alertLabels.js';
import { AlertTextFields, FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { createFieldIssue, createTextFormSchema, listTextEntries } from '../text/textFormSchema.js';
import { createTextValues, formatPlaceholders, mapText } from '../text/textValues.js';

const EMPTY_SETTINGS = { name: '', kind: 'alert', severity: '', cleryCategory: '' };
const KIND_OPTIONS = [
  { value: 'alert', label: 'A new alert' },
  { value: 'allClear', label: 'An all clear' },
];

/** A placeholder that only the Spanish has, such as {{edificio}}, would be a second field to fill. */
function listUnmatchedPlaceholderIssues(values) {
  const englishNames = listPlaceholders(`${values.title} ${values.body}`);
  return listTextEntries(values)
    .filter(([, text]) => listPlaceholders(text).some((name) => !englishNames.includes(name)))
    .map(([field]) =>
      createFieldIssue(field, 'Give each blank the name that it has in the English.')
    );
}

const formSchema = createTextFormSchema({
  requestSchema: alertTemplateSchema,
  createRequest: (values) => ({ ...values, ...mapText(values), guideId: values.guideId || null }),
  listIssues: listUnmatchedPlaceholderIssues,
});

function TemplateContentFields() {
  const values = useWatch();
  return (
    <>
      <Typography variant="body2" color="textSecondary">
        Put what changes each time in double braces, with the same name in both languages.{' '}
        {'{{building}}'} offers the campus’s buildings, and {'{{campus}}'} fills itself in. Numbered
        lines show as steps.
      </Typography>
      <AlertTextFields values={values} isTemplate />
      {values.kind === 'alert' && <GuideField />}
    </>
  );
}

/** Edits `template`, or creates one when it is absent. */
function TemplateDialog({ template, onClose }) {
  const saveTemplate = useSaveRecord({
    path: TEMPLATES_PATH,
    record: template,
    refreshPaths: [TEMPLATES_PATH],
    successMessage: 'Template saved. Nothing was sent.',
  });

  return (
    <FormDialog
      title={template ? 'Edit template' : 'New template'}
      submitLabel="Save template"
      maxWidth="md"
      schema={formSchema}
      defaultValues={{ ...EMPTY_SETTINGS, ...template, ...createTextValues(template) }}
      onSubmit={saveTemplate}
      onClose={onClose}>
      <FormTextField name="name" label="Template name" autoFocus />
      <Box sx={FIELD_COLUMNS_STYLE}>
        <FormTextField name="kind" label="Used for" options={KIND_OPTIONS} />
        <FormTextField
          name="cleryCategory"
          label="Clery category"
          options={listOptions(CLERY_CATEGORIES)}
        />
      </Box>
      <SeverityChoices />
      <TemplateContentFields />
    </FormDialog>
  );
}

function TemplateRow({ template, onEdit }) {
  const { id, name, kind, severity, title, translations } = template;
  const { label, icon, tone } = kind === 'allClear' ? FOLLOW_UPS.allClear : SEVERITIES[severity];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name}
      subtitle={`${label} · ${formatPlaceholders(title)} · ${translations.es ? 'English and Spanish' : 'English only'}`}
      onClick={onEdit}
      actions={
        <DeleteButton name={name} listPath={TEMPLATES_PATH} id={id}>
          Alerts that were sent from this template do not change.
        </DeleteButton>
      }
    />
  );
}

export function TemplatesPage() {
  const query = useTemplates();
  const [dialog, openDialog] = useDialog();

  return (
    <>
      <Introduction
        action={
          <AddButton variant="outlined" onClick={() => openDialog(TemplateDialog)}>
            New template
          </AddButton>
        }>
        Write the words before you need them. Editing a template sends nothing.
      </Introduction>
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon={mdiFileDocumentEditOutline}
            title="No templates"
            description="Add one for each emergency that you plan for."
          />
        }>
        {(templates) => (
          <RowList label="Templates">
            {templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onEdit={() => openDialog(TemplateDialog, { template })}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </>
  );
}
