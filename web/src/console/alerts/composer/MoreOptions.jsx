import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { Box, Button, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { getCleryCategory, isRealEmergency } from '@quadlight/common/alerts.js';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { ExpiryField } from './ExpiryField.jsx';
import { PhotoFields } from './PhotoFields.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { GuideField } from '../GuideField.jsx';
import { CLERY_CATEGORIES } from '../alertLabels.js';
import { FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { BuildingField } from '../text/BuildingField.jsx';
import { listTextPlaceholders } from '../text/textValues.js';
import { useAlertValues } from '../text/useAlertValues.js';

function ScheduleFields({ values }) {
  const { field } = useController({ name: 'isScheduled' });
  const isDisabled = isRealEmergency(values) && !field.value;

  return (
    <Box sx={FIELD_COLUMNS_STYLE}>
      <div>
        <FormControlLabel
          label="Send later"
          checked={field.value}
          disabled={isDisabled}
          onChange={(event, isChecked) => field.onChange(isChecked)}
          control={<Switch />}
          sx={{ minHeight: 48 }}
        />
        {isDisabled && (
          <Typography variant="body2" color="textSecondary">
            A real emergency goes out at once.
          </Typography>
        )}
      </div>
      {field.value && (
        <FormTextField
          name="sendAt"
          label="Send at"
          type="datetime-local"
          helperText={
            values.timeZone &&
            `In the district’s time zone, ${values.timeZone.replaceAll('_', ' ')}.`
          }
          slotProps={{ inputLabel: { shrink: true } }}
        />
      )}
    </Box>
  );
}

/** The fields that most alerts leave as they are. An error in one of them unfolds them. */
export function MoreOptions({ expiresAt, canSchedule }) {
  const values = useAlertValues();
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(values.isScheduled || Boolean(values.photoId));
  if (!isExpanded && (errors.sendAt || errors.photoAltText)) {
    setIsExpanded(true);
  }

  return (
    <>
      <Stack
        direction="row"
        sx={{ flexWrap: 'wrap', alignItems: 'center', columnGap: 1.5, rowGap: 0.5 }}>
        <Button
          size="small"
          variant="outlined"
          aria-expanded={isExpanded}
          endIcon={<Icon path={isExpanded ? mdiChevronUp : mdiChevronDown} />}
          onClick={() => setIsExpanded(!isExpanded)}>
          More options
        </Button>
        {!isExpanded && (
          <Typography variant="body2" color="textSecondary">
            {canSchedule ? 'Send later, photo' : 'Photo'}, guide, duration, Clery category
          </Typography>
        )}
      </Stack>
      {isExpanded && (
        <>
          {canSchedule && <ScheduleFields values={values} />}
          <Box sx={FIELD_COLUMNS_STYLE}>
            <ExpiryField expiresAt={expiresAt} />
            <FormTextField
              name="cleryCategory"
              label="Clery category"
              options={listOptions(CLERY_CATEGORIES)}
              value={getCleryCategory(values)}
              disabled={values.mode !== 'live'}
            />
            <GuideField />
            {!listTextPlaceholders(values).includes('building') && <BuildingField />}
          </Box>
          <PhotoFields />
        </>
      )}
    </>
  );
}
