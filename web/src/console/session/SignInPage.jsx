import { Alert, Link } from '@mui/material';
import { signInSchema } from '@quadlight/common/schemas/staff.js';
import { useState } from 'react';
import { Link as RouterLink } from 'react-router';

import { sendRequest } from '../../ui/request.js';
import { queryClient, SESSION_KEY } from '../api/queryClient.js';
import { Form, FormError, SubmitButton } from '../components/forms/Form.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useSchemaForm } from '../components/forms/useSchemaForm.js';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';

/** `previousStaffUser` is the one whose session has ended in this tab, if any. */
export function SignInPage({ previousStaffUser }) {
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const [isCodeRequired, setIsCodeRequired] = useState(false);

  async function signIn(credentials) {
    try {
      const staffUser = await sendRequest('/staff/session', { method: 'POST', body: credentials });
      await queryClient.cancelQueries({ queryKey: SESSION_KEY });
      if (staffUser.id !== previousStaffUser?.id) {
        // The cache may hold the data of another account's ended session.
        queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
      }
      queryClient.setQueryData(SESSION_KEY, staffUser);
    } catch (error) {
      if (error.code !== 'totp_required' || isCodeRequired) {
        throw error;
      }
      setIsCodeRequired(true);
    }
  }

  return (
    <AuthLayout title="Sign in">
      {previousStaffUser && (
        <Alert severity="warning">
          Your session has ended, and this console gets no alarms until you sign in. Your drafts are
          kept.
        </Alert>
      )}
      <Form form={form} onSubmit={signIn}>
        <FormTextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <FormTextField
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
        {isCodeRequired && (
          <FormTextField
            name="totpCode"
            label="Verification code"
            helperText="The 6 digits from your authenticator app, or a recovery code."
            autoComplete="one-time-code"
            autoFocus
          />
        )}
        <FormError />
        <SubmitButton>Sign in</SubmitButton>
        <Link component={RouterLink} to="/forgot-password" sx={{ alignSelf: 'center', p: 1 }}>
          Forgot password?
        </Link>
      </Form>
    </AuthLayout>
  );
}
