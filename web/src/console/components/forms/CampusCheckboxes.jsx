import { Checkbox } from '@mui/material';

import { ChoicePill } from './FormChoices.jsx';
import { useCampuses, useCampusName } from '../../api/directory.js';
import { ErrorAlert } from '../status/ErrorAlert.jsx';

/** One checkbox for each campus, inside a ChoiceGroup. It calls `onChange(campusIds)`. */
export function CampusCheckboxes({ selectedIds, onChange }) {
  const query = useCampuses();
  const getCampusName = useCampusName();
  // A draft may name a deleted campus, which must stay listed so that it can be cleared.
  const campusIds = new Set([...(query.data ?? []).map(({ id }) => id), ...selectedIds]);

  function toggleCampus(campusId, isChecked) {
    onChange(isChecked ? [...selectedIds, campusId] : selectedIds.filter((id) => id !== campusId));
  }

  return (
    <>
      {Array.from(campusIds, (campusId) => (
        <ChoicePill
          key={campusId}
          label={getCampusName(campusId)}
          checked={selectedIds.includes(campusId)}
          onChange={(event, isChecked) => toggleCampus(campusId, isChecked)}
          control={<Checkbox />}
        />
      ))}
      {query.isLoadingError && <ErrorAlert error={query.error} onRetry={query.refetch} />}
    </>
  );
}
