import { Card, Checkbox, Divider, Stack } from '@mui/material';
import { useController, useWatch } from 'react-hook-form';

import { ModeBanner } from './ModeBanner.jsx';
import { MoreOptions } from './MoreOptions.jsx';
import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup, ChoicePill, FormChoices } from '../../components/forms/FormChoices.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { SeverityChoices } from '../SeverityChoices.jsx';
import { MODES } from '../alertLabels.js';
import { TemplatePicker } from '../templates/TemplatePicker.jsx';
import { useTemplates } from '../templates/useTemplates.js';
import { MessageFields } from '../text/MessageFields.jsx';
import { createBuildingValues, createTextValues } from '../text/textValues.js';

function getTemplateSettings(template) {
  const { severity, cleryCategory, guideId } = template;
  const hasBuilding = createTextValues(template).placeholderNames.includes('building');
  return {
    severity,
    cleryCategory,
    previousCleryCategory: '',
    guideId,
    // Otherwise the previous template's building would stay, folded away under More options.
    ...(!hasBuilding && createBuildingValues({ buildingId: null })),
  };
}

function TemplateChoices() {
  const query = useTemplates();
  const templates = query.data?.filter(({ kind }) => kind === 'alert') ?? [];

  if (query.isSuccess && templates.length === 0) {
    return null;
  }
  return (
    <TemplatePicker templates={templates} getOtherValues={getTemplateSettings}>
      {query.isLoadingError && <ErrorAlert error={query.error} onRetry={query.refetch} />}
    </TemplatePicker>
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

export function ComposerFields({ expiresAt, hasTemplates, isModeFixed, canSchedule }) {
  const mode = useWatch({ name: 'mode' });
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
        {hasTemplates && <TemplateChoices />}
        {mode !== 'test' && <CampusChoices />}
        <SeverityChoices />
        <Divider sx={{ my: 0.5 }} />
        <MessageFields />
        <MoreOptions expiresAt={expiresAt} canSchedule={canSchedule} />
      </Stack>
    </Card>
  );
}
