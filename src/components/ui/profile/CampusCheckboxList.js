import { CheckboxRow } from '../CheckboxRow.js';

/** `value` holds the ids of the checked `campuses`. */
export function CampusCheckboxList({ campuses, value, onChange }) {
  return campuses.map(({ id, name }) => (
    <CheckboxRow
      key={id}
      icon="town-hall"
      title={name}
      isChecked={value.includes(id)}
      onChange={(isChecked) =>
        onChange(isChecked ? [...value, id] : value.filter((otherId) => otherId !== id))
      }
    />
  ));
}
