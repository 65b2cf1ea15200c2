import { AlertTextFields } from './AlertTextFields.jsx';
import { PlaceholderFields } from './PlaceholderFields.jsx';
import { useAlertValues } from './useAlertValues.js';

/** The placeholders and the text of an alert or a follow-up. */
export function MessageFields() {
  return (
    <>
      <PlaceholderFields />
      <AlertTextFields values={useAlertValues()} />
    </>
  );
}
