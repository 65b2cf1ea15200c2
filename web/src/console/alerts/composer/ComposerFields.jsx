import { Box, Card, Divider, Stack } from '@mui/material';
import { useWatch } from 'react-hook-form';

import { CampusChoices } from './CampusChoices.jsx';
import { ExpiryField } from './ExpiryField.jsx';
import { ModeBanner } from './ModeBanner.jsx';
import { TemplatePicker } from './TemplatePicker.jsx';
import { getCleryCategory } from './composerValues.js';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';
import { CLERY_CATEGORIES, MODES, SEVERITIES } from '../alertLabels.js';
import { AlertTextFields, FIELD_COLUMNS_STYLE } from '../text/AlertTextFields.jsx';
import { PlaceholderFields } from '../text/PlaceholderFields.jsx';

export function ComposerFields({ expiresAt, hasTemplates, isModeFixed }) {
  const values = useWatch();
  const { mode } = values;
  const practiceStyle = { border: '3px dashed', borderColor: `${MODES[mode].tone}.main`, p: 2.25 };

  return (
    <Card sx={[{ p: 2.5 }, mode !== 'live' && practiceStyle]}>
      <Stack spacing={2}>
        {!isModeFixed && <FormChoices name="mode" label="Type" choices={MODES} />}
        <ModeBanner mode={mode} />
        {hasTemplates && <TemplatePicker />}
        {mode !== 'test' && <CampusChoices />}
        <FormChoices name="severity" label="Severity" choices={SEVERITIES} />
        <Divider sx={{ my: 0.5 }} />
        <PlaceholderFields />
        <AlertTextFields />
        <Box sx={FIELD_COLUMNS_STYLE}>
          <ExpiryField expiresAt={expiresAt} />
          <FormTextField
            name="cleryCategory"
            label="Clery category"
            options={listOptions(CLERY_CATEGORIES)}
            value={getCleryCategory(values)}
            disabled={mode !== 'live'}
          />
        </Box>
      </Stack>
    </Card>
  );
}
