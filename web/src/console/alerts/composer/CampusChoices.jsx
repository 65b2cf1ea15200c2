import { Checkbox } from '@mui/material';
import { useController } from 'react-hook-form';

import { useCampuses, useCampusName } from '../../api/directory.js';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { ChoiceGroup, ChoicePill } from '../../components/FormChoices.jsx';

export function CampusChoices() {
  const campusesQuery = useCampuses();
  const getCampusName = useCampusName();
  const { field: allField } = useController({ name: 'allCampuses' });
  const { field, fieldState } = useController({ name: 'campusIds' });
  const { ref, value: selectedIds, onChange } = field;
  // A draft may name a deleted campus, which must stay listed so that it can be cleared.
  const campusIds = new Set([...(campusesQuery.data ?? []).map(({ id }) => id), ...selectedIds]);

  function toggleAll(event, isChecked) {
    allField.onChange(isChecked);
    onChange([]);
  }

  function toggleCampus(campusId, isChecked) {
    allField.onChange(false);
    onChange(isChecked ? [...selectedIds, campusId] : selectedIds.filter((id) => id !== campusId));
  }

  return (
    <ChoiceGroup label="Campuses" error={fieldState.error}>
      <ChoicePill
        label="All campuses"
        checked={allField.value}
        onChange={toggleAll}
        control={<Checkbox slotProps={{ input: { ref } }} />}
      />
      {Array.from(campusIds, (campusId) => (
        <ChoicePill
          key={campusId}
          label={getCampusName(campusId)}
          checked={selectedIds.includes(campusId)}
          onChange={(event, isChecked) => toggleCampus(campusId, isChecked)}
          control={<Checkbox />}
        />
      ))}
      {campusesQuery.isLoadingError && (
        <ErrorAlert error={campusesQuery.error} onRetry={campusesQuery.refetch} />
      )}
    </ChoiceGroup>
  );
}
