import { CampusRadioList } from './CampusRadioList.js';
import { ModalSheet } from '../ModalSheet.js';
import { Text } from '../Text.js';

export function CampusPickerSheet({ title, message, campusId, onSelect, onClose }) {
  function handleChange(selectedCampusId) {
    onClose();
    onSelect(selectedCampusId);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {message && <Text color="secondaryText">{message}</Text>}
      <CampusRadioList value={campusId} onChange={handleChange} />
    </ModalSheet>
  );
}
