import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/forms/FormTextField.jsx';

function describeDialing({ digits, extension }) {
  return `Phones will dial ${digits}${extension ? `, then extension ${extension}` : ''}.`;
}

/** The field `name` of the surrounding Form. A valid number's digits replace `helperText`. */
export function PhoneField({ name, label, helperText }) {
  const number = parsePhoneNumber(useWatch({ name }));
  const message = number && !number.problem ? describeDialing(number) : helperText;
  return <FormTextField name={name} label={label} type="tel" helperText={message} />;
}
