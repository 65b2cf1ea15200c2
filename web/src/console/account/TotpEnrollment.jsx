import { Box, Typography } from '@mui/material';
import { QRCodeSVG } from 'qrcode.react';

import { CopyField } from '../admin/components/CopyField.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';

export function TotpEnrollment({ secret, uri }) {
  return (
    <>
      <div>
        <Typography variant="h2" gutterBottom>
          Add an authenticator app
        </Typography>
        <Typography variant="body2" color="textSecondary">
          This account can alert a whole district, so signing in also takes a code. Scan this with
          any authenticator app, or type the setup key into it.
        </Typography>
      </div>
      <Box
        component={QRCodeSVG}
        value={uri}
        size={200}
        marginSize={4}
        title="QR code for your authenticator app"
        sx={{ alignSelf: 'center', borderRadius: 3 }}
      />
      <CopyField label="Setup key" value={secret} />
      <FormTextField
        name="totpCode"
        label="Verification code"
        helperText="The 6 digits that the app now shows."
        autoComplete="one-time-code"
        slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      />
    </>
  );
}
