import { useState } from 'react';

import { SettingsRow } from './SettingsRow.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Text } from '../../ui/Text.js';

/** A SettingsRow that opens a sheet with its title, `message` and `renderContent(closeSheet)`. */
export function SheetRow({ message, renderContent, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SettingsRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <ModalSheet title={rowProps.title} onClose={closeSheet}>
          <Text color="secondaryText">{message}</Text>
          {renderContent(closeSheet)}
        </ModalSheet>
      )}
    </>
  );
}

/** A SheetRow for one choice. `Options` is a RadioList that needs only `value` and `onChange`. */
export function ChoiceRow({ Options, value, onChange, ...rowProps }) {
  function renderOptions(closeSheet) {
    function handleChange(nextValue) {
      closeSheet();
      onChange(nextValue);
    }
    return <Options value={value} onChange={handleChange} />;
  }
  return <SheetRow renderContent={renderOptions} {...rowProps} />;
}
