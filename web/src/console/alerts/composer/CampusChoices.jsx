import { Checkbox } from '@mui/material';
import { useController } from 'react-hook-form';

import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup, ChoicePill } from '../../components/forms/FormChoices.jsx';

export function CampusChoices() {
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
