import { useFormContext } from 'react-hook-form';

import { SEVERITIES } from './alertLabels.js';
import { getSeverityChanges } from './severityChanges.js';
import { FormChoices } from '../components/forms/FormChoices.jsx';
import { setFormValues } from '../components/forms/setFormValues.js';

/** The `severity` field, which also updates the form's `cleryCategory`. */
export function SeverityChoices() {
  const form = useFormContext();
  return (
    <FormChoices
      name="severity"
      label="Severity"
      choices={SEVERITIES}
      onBeforeChange={(severity) =>
        setFormValues(form, getSeverityChanges(form.getValues(), severity))
      }
    />
  );
}
