import { Box, Button, Card, Checkbox, Divider, Stack } from '@mui/material';
import { getCleryCategory } from '@quadlight/common/alerts.js';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ExpiryField } from './ExpiryField.jsx';
import { ModeBanner } from './ModeBanner.jsx';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup, ChoicePill, FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { CLERY_CATEGORIES, MODES, SEVERITIES } from '../alertLabels.js';
import { useTemplates } from '../templates/useTemplates.js';
import { AlertTextFields, FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { PlaceholderFields } from '../text/PlaceholderFields.jsx';
import { createTextValues, isSameText } from '../text/textValues.js';

function TemplatePicker() {
  const { getValues, setValue, clearErrors } = useFormContext();
  const templateId = useWatch({ name: 'templateId' });
  const query = useTemplates();
  const templates = query.data?.filter(({ kind }) => kind === 'alert') ?? [];
  const [pendingTemplate, setPendingTemplate] = useState(null);

  function applyTemplate(template) {
    const { id, severity, cleryCategory } = template;
    // `placeholderValues` is omitted, so that values such as {{building}} survive a change of
    // template.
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

function CampusChoices() {
  const { field: allField } = useController({ name: 'allCampuses' });
  const { field, fieldState } = useController({ name: 'campusIds' });
  const { ref, value: selectedIds, onChange } = field;

  function toggleAll(event, isChecked) {
    allField.onChange(isChecked);
    onChange([]);
  }

  function selectCampuses(campusIds) {
    allField.onChange(false);
    onChange(campusIds);
  }

  return (
    <ChoiceGroup label="Campuses" error={fieldState.error}>
      <ChoicePill
        label="All campuses"
        checked={allField.value}
        onChange={toggleAll}
        control={<Checkbox slotProps={{ input: { ref } }} />}
      />
      <CampusCheckboxes selectedIds={selectedIds} onChange={selectCampuses} />
    </ChoiceGroup>
  );
}

export function ComposerFields({ expiresAt, hasTemplates, isModeFixed }) {
  const values = useWatch();
  const { mode } = values;
  const drillOrTestStyle = {
    border: '3px dashed',
    borderColor: `${MODES[mode].tone}.main`,
    p: 2.25,
  };

  return (
    <Card sx={[{ p: 2.5 }, mode !== 'live' && drillOrTestStyle]}>
      <Stack spacing={2}>
        {!isModeFixed && <FormChoices name="mode" label="Type" choices={MODES} />}
        <ModeBanner mode={mode} />
        {hasTemplates && <TemplatePicker />}
        {mode !== 'test' && <CampusChoices />}
        <FormChoices name="severity" label="Severity" choices={SEVERITIES} />
        <Divider sx={{ my: 0.5 }} />
        <PlaceholderFields />
        <AlertTextFields />
        <Box sx={FIELD_COLUMNS_STYLE}>
          <ExpiryField expiresAt={expiresAt} />
          <FormTextField
            name="cleryCategory"
            label="Clery category"
            options={listOptions(CLERY_CATEGORIES)}
            value={getCleryCategory(values)}
            disabled={mode !== 'live'}
          />
        </Box>
      </Stack>
    </Card>
  );
}
