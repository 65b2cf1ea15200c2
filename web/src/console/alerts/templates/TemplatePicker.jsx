import { Button } from '@mui/material';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { ChoiceGroup } from '../../components/forms/FormChoices.jsx';
import { setFormValues } from '../../components/forms/setFormValues.js';
import { createTextValues, isSameText } from '../text/textValues.js';

/**
 * Replaces the form's text with that of one of `templates`, and sets `templateId`.
 * `getOtherValues(template)` returns the other fields that a template sets.
 */
export function TemplatePicker({ templates, getOtherValues, children }) {
  const form = useFormContext();
  const templateId = useWatch({ name: 'templateId' });
  const [pendingTemplate, setPendingTemplate] = useState(null);

  function applyTemplate(template) {
    // The placeholders' values are omitted, so that the building survives a change of template.
    const { placeholderValues, placeholderSources, ...textValues } = createTextValues(template);
    const otherValues = getOtherValues?.(template);
    setFormValues(form, { ...textValues, templateId: template.id, ...otherValues });
  }

  function selectTemplate(template) {
    const currentTemplate = templates.find(({ id }) => id === templateId);
    if (isSameText(form.getValues(), createTextValues(currentTemplate))) {
      applyTemplate(template);
    } else {
      setPendingTemplate(template);
    }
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
        {children}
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
