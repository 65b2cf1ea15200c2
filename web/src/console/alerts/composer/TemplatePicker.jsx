import { Button } from '@mui/material';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { ChoiceGroup } from '../../components/forms/FormChoices.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { useTemplates } from '../templates/useTemplates.js';
import { createTextValues, isSameText } from '../text/textValues.js';

export function TemplatePicker() {
  const { getValues, setValue, clearErrors } = useFormContext();
  const templateId = useWatch({ name: 'templateId' });
  const query = useTemplates();
  const templates = query.data?.filter(({ kind }) => kind === 'alert') ?? [];
  const [pendingTemplate, setPendingTemplate] = useState(null);

  function applyTemplate(template) {
    const { id, severity, cleryCategory } = template;
    // A building that was typed for the previous template still applies.
    const { placeholderValues, ...textValues } = createTextValues(template);
    const values = { ...textValues, templateId: id, severity, cleryCategory };
    Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
    clearErrors();
  }

  function selectTemplate(template) {
    const currentTemplate = templates.find(({ id }) => id === templateId);
    if (isSameText(getValues(), createTextValues(currentTemplate))) {
      applyTemplate(template);
    } else {
      setPendingTemplate(template);
    }
  }

  if (query.isSuccess && templates.length === 0) {
    return null;
  }
  return (
    <>
      <ChoiceGroup label="Start from a template">
        {templates.map((template) => (
          <Button
            key={template.id}
            size="small"
            variant={template.id === templateId ? 'contained' : 'outlined'}
            aria-pressed={template.id === templateId}
            onClick={() => selectTemplate(template)}>
            {template.name}
          </Button>
        ))}
        {query.isLoadingError && <ErrorAlert error={query.error} onRetry={query.refetch} />}
      </ChoiceGroup>
      {pendingTemplate && (
        <ConfirmDialog
          title="Replace your text?"
          confirmLabel="Replace"
          onConfirm={() => applyTemplate(pendingTemplate)}
          onClose={() => setPendingTemplate(null)}>
          The {pendingTemplate.name} template will replace the title and message that you typed.
        </ConfirmDialog>
      )}
    </>
  );
}
