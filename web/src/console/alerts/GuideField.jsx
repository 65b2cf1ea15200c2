import { useWatch } from 'react-hook-form';

import { usePublishedGuides } from './text/useAlertValues.js';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { EMPTY_OPTION_SLOT_PROPS } from '../components/forms/selectOptions.js';

/** The `guideId` field. A guide that is not published shows as none. */
export function GuideField() {
  const guideId = useWatch({ name: 'guideId' });
  const options = usePublishedGuides().map(({ id, title }) => ({ value: id, label: title }));
  return (
    <FormTextField
      name="guideId"
      label="Guide"
      value={options.some(({ value }) => value === guideId) ? guideId : ''}
      options={[{ value: '', label: 'No guide' }, ...options]}
      helperText={options.length === 0 && 'No guide is published yet.'}
      slotProps={EMPTY_OPTION_SLOT_PROPS}
    />
  );
}
