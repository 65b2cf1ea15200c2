import { Box, Typography } from '@mui/material';
import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { TEMPLATES_PATH } from './useTemplates.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { CLERY_CATEGORIES, SEVERITIES } from '../alertLabels.js';
import { AlertTextFields, FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { createTextFormSchema } from '../text/textFormSchema.js';
import { createTextValues, mapText } from '../text/textValues.js';

const EMPTY_SETTINGS = { name: '', kind: 'alert', severity: '', cleryCategory: '' };
const KIND_OPTIONS = [
  { value: 'alert', label: 'A new alert' },
  { value: 'allClear', label: 'An all clear' },
];

const formSchema = createTextFormSchema({
  requestSchema: alertTemplateSchema,
  createRequest: (values) => ({ ...values, ...mapText(values) }),
});

/** Edits `template`, or creates one when it is absent. */
export function TemplateDialog({ template, onClose }) {
  const saveTemplate = useSaveRecord({
    path: TEMPLATES_PATH,
    recordId: template?.id,
    updateMethod: 'PUT',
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
      <FormChoices name="severity" label="Severity" choices={SEVERITIES} />
      <Typography variant="body2" color="textSecondary">
        Put what changes each time in double braces, such as {'{{building}}'}, with the same name in
        both languages. The sender must fill it in.
      </Typography>
      <AlertTextFields />
    </FormDialog>
  );
}
