import { Button, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link, useLocation } from 'react-router';

import { CredentialsForm } from './CredentialsForm.jsx';
import { RecoveryCodes } from './RecoveryCodes.jsx';
import { sendRequest } from '../../ui/request.js';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';

const UNUSABLE_LINK_STATUSES = [400, 404, 410];

function UnusableLink() {
  return (
    <AuthLayout title="This link no longer works">
      <Typography color="textSecondary">
        It has expired, was already used or is incomplete. Get a new one by email, or ask an
        administrator.
      </Typography>
      <Button variant="contained" component={Link} to="/forgot-password">
        Get a new link
      </Button>
      <Button component={Link} to="/">
        Back to sign in
      </Button>
    </AuthLayout>
  );
}

function PasswordSaved() {
  return (
    <AuthLayout title="Your password is saved">
      <Typography color="textSecondary">Use it with your authenticator app to sign in.</Typography>
      <Button variant="contained" component={Link} to="/" replace>
        Continue to sign in
      </Button>
    </AuthLayout>
  );
}

function AccountSetup({ token }) {
  // The codes survive a reload of this tab until the user confirms that they are saved.
  const storageKey = `recoveryCodes:${token}`;
  const [recoveryCodes, setRecoveryCodes] = useState(() =>
    JSON.parse(sessionStorage.getItem(storageKey))
  );
  const accountQuery = useQuery({
    queryKey: ['/account/link-lookups', token],
    queryFn: () => sendRequest('/account/link-lookups', { method: 'POST', body: { token } }),
    staleTime: Infinity,
    enabled: !recoveryCodes,
  });

  async function redeemLink(credentials) {
    const body = { token, ...credentials };
    const result = await sendRequest('/account/link-redemptions', { method: 'POST', body });
    setRecoveryCodes(result.recoveryCodes);
    if (result.recoveryCodes.length > 0) {
      sessionStorage.setItem(storageKey, JSON.stringify(result.recoveryCodes));
    }
  }

  if (recoveryCodes) {
    return recoveryCodes.length > 0 ? (
      <RecoveryCodes codes={recoveryCodes} onSaved={() => sessionStorage.removeItem(storageKey)} />
    ) : (
      <PasswordSaved />
    );
  }
  if (UNUSABLE_LINK_STATUSES.includes(accountQuery.error?.status)) {
    return <UnusableLink />;
  }
  const isReset = accountQuery.data?.totpSecret === null;
  return (
    <AuthLayout title={isReset ? 'Choose a new password' : 'Set up your account'}>
      <QueryResult query={accountQuery}>
        {(account) => <CredentialsForm account={account} onSubmit={redeemLink} />}
      </QueryResult>
    </AuthLayout>
  );
}

export function AccountSetupPage() {
  const token = useLocation().hash.slice(1);
  return <AccountSetup key={token} token={token} />;
}
