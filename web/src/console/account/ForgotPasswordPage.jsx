import { Alert, Button, Typography } from '@mui/material';
import { signInSchema } from '@quadlight/common/schemas/staff.js';
import { useState } from 'react';
import { Link } from 'react-router';

import { sendRequest } from '../../ui/request.js';
import { Form, FormError, SubmitButton } from '../components/forms/Form.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSchemaForm } from '../components/forms/useSchemaForm.js';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';

const resetRequestSchema = signInSchema.pick({ email: true });

export function ForgotPasswordPage() {
  const form = useSchemaForm(resetRequestSchema, { email: '' });
  const [requestedEmail, setRequestedEmail] = useState(null);

  async function requestReset(body) {
    await sendRequest('/account/password-resets', { method: 'POST', body });
    setRequestedEmail(body.email);
  }

  return (
    <AuthLayout title={requestedEmail ? 'Check your email' : 'Reset your password'}>
      {requestedEmail ? (
        <>
          <Alert severity="success">
            If <strong>{requestedEmail}</strong> has an account, a link is on its way. It works
            once, for an hour.
          </Alert>
          <Typography color="textSecondary">
            No email? An administrator can copy a link for you from the Staff page.
          </Typography>
        </>
      ) : (
        <Form form={form} onSubmit={requestReset}>
          <Typography color="textSecondary">
            We will email you a link to choose a new one.
          </Typography>
          <FormTextField
            name="email"
            label="Email"
            type="email"
            autoComplete="username"
            autoFocus
          />
          <FormError />
          <SubmitButton>Email me a link</SubmitButton>
        </Form>
      )}
      <Button component={Link} to="/">
        Back to sign in
      </Button>
    </AuthLayout>
  );
}
