import { Box, GlobalStyles, Modal } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useState } from 'react';

import { SignInPage } from './SignInPage.jsx';
import { fetchQueryKey, SESSION_KEY } from '../api/queryClient.js';
import { AuthLayout } from '../components/layout/AuthLayout.jsx';
import { ErrorAlert } from '../components/status/ErrorAlert.jsx';
import { LoadingState } from '../components/status/LoadingState.jsx';

const RETRY_DELAY_MS = 3000;

const SIGN_IN_ID = 'sign-in';
// Also hides the open dialogs and menus, which are children of the body.
const HIDDEN_CONSOLE_STYLES = { [`body > :not(#${SIGN_IN_ID})`]: { visibility: 'hidden' } };

const StaffUserContext = createContext(null);
const IsSignedInContext = createContext(false);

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

function SignInModal({ previousStaffUser }) {
  return (
    <Modal open id={SIGN_IN_ID} hideBackdrop>
      <Box tabIndex={-1} sx={{ height: '100%', overflowY: 'auto', outline: 0 }}>
        <GlobalStyles styles={HIDDEN_CONSOLE_STYLES} />
        <SignInPage previousStaffUser={previousStaffUser} />
      </Box>
    </Modal>
  );
}

/**
 * Renders `children` for a signed-in staff user, and otherwise the sign-in page at the same URL. When
 * the session ends they stay mounted but hidden, so that every form keeps its text for that user.
 */
export function SessionGate({ children }) {
  const { data: staffUser, failureReason } = useQuery({
    queryKey: SESSION_KEY,
    queryFn: fetchStaffUser,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
  const [lastStaffUser, setLastStaffUser] = useState(null);
  if (staffUser && staffUser !== lastStaffUser) {
    setLastStaffUser(staffUser);
  }

  if (lastStaffUser) {
    return (
      <StaffUserContext key={lastStaffUser.id} value={lastStaffUser}>
        <IsSignedInContext value={Boolean(staffUser)}>{children}</IsSignedInContext>
        {!staffUser && <SignInModal previousStaffUser={lastStaffUser} />}
      </StaffUserContext>
    );
  }
  if (staffUser === null) {
    return <SignInPage />;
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

/** Returns false while the sign-in page covers the console of an ended session. */
export function useIsSignedIn() {
  return use(IsSignedInContext);
}
