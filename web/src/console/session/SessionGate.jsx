import { useQuery } from '@tanstack/react-query';
import { createContext, use, useState } from 'react';

import { SignInPage } from './SignInPage.jsx';
import { fetchQueryKey, SESSION_KEY } from '../api/queryClient.js';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { LoadingState } from '../components/status/LoadingState.jsx';

const RETRY_DELAY_MS = 3000;

const StaffUserContext = createContext(null);

async function fetchStaffUser() {
  try {
    return await fetchQueryKey(SESSION_KEY);
  } catch (error) {
    if (error.status === 401) {
      return null;
    }
    throw error;
  }
}

/** Renders `children` for a signed-in staff user, and otherwise the sign-in page at the same URL. */
export function SessionGate({ children }) {
  const { data: staffUser, failureReason } = useQuery({
    queryKey: SESSION_KEY,
    queryFn: fetchStaffUser,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (staffUser && !wasSignedIn) {
    setWasSignedIn(true);
  }

  if (staffUser) {
    return <StaffUserContext value={staffUser}>{children}</StaffUserContext>;
  }
  if (staffUser === null) {
    return <SignInPage hasSessionEnded={wasSignedIn} />;
  }
  return failureReason ? (
    <AuthLayout title="Trying to connect">
      <ErrorAlert error={failureReason} />
    </AuthLayout>
  ) : (
    <LoadingState />
  );
}

export function useStaffUser() {
  return use(StaffUserContext);
}
