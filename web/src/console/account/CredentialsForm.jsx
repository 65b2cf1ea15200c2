import { Box, TextField, Typography } from '@mui/material';
import { PASSWORD_MIN_LENGTH } from '@quadlight/common/limits.js';
import { credentialsSchema } from '@quadlight/common/schemas/staff.js';
import { QRCodeSVG } from 'qrcode.react';
import * as z from 'zod';

import { CopyField } from '../admin/components/CopyField.jsx';
import { Form, FormError, SubmitButton } from '../components/forms/Form.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSchemaForm } from '../components/forms/useSchemaForm.js';

const formSchema = credentialsSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'The two passwords are different.',
  })
  .refine(({ totpCode }) => totpCode !== '', {
    path: ['totpCode'],
    message: 'Enter the 6 digits that your app shows.',
  })
  .transform(({ password, totpCode }) => ({ password, totpCode }));

function TotpEnrollment({ secret, uri }) {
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

export function CredentialsForm({ account: { email, totpSecret, totpUri }, onSubmit }) {
  const form = useSchemaForm(formSchema, {
    password: '',
    repeatedPassword: '',
    totpCode: totpSecret ? '' : undefined,
  });

  return (
    <Form form={form} onSubmit={onSubmit}>
      <TextField
        label="Email"
        value={email}
        autoComplete="username"
        slotProps={{ input: { readOnly: true } }}
      />
      <FormTextField
        name="password"
        label="New password"
        type="password"
        autoComplete="new-password"
        helperText={`At least ${PASSWORD_MIN_LENGTH} characters. A few unrelated words work well.`}
        autoFocus
      />
      <FormTextField
        name="repeatedPassword"
        label="Repeat the password"
        type="password"
        autoComplete="new-password"
      />
      {totpSecret && <TotpEnrollment secret={totpSecret} uri={totpUri} />}
      <FormError />
      <SubmitButton>{totpSecret ? 'Finish setup' : 'Save password'}</SubmitButton>
    </Form>
  );
}
