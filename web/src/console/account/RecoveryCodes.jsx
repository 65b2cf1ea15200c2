import { Button, Checkbox, FormControlLabel, Typography } from '@mui/material';
import { useState } from 'react';
import { Link } from 'react-router';

import { RecoveryCodeList } from './RecoveryCodeList.jsx';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';

export function RecoveryCodes({ codes, onSaved }) {
  const [areSaved, setAreSaved] = useState(false);

  return (
    <AuthLayout title="Save your recovery codes">
      <RecoveryCodeList codes={codes} />
      <FormControlLabel
        label="I have saved these codes"
        control={
          <Checkbox checked={areSaved} onChange={(_, isChecked) => setAreSaved(isChecked)} />
        }
      />
      <Button
        variant="contained"
        disabled={!areSaved}
        component={Link}
        to="/"
        replace
        onClick={onSaved}>
        Continue to sign in
      </Button>
      <Typography variant="body2" color="textSecondary">
        The code that you just entered is used up. Sign in with the next one that your app shows.
      </Typography>
    </AuthLayout>
  );
}
