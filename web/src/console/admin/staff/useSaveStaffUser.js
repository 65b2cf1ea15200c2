import { useSaveRecord } from '../../components/forms/useSaveRecord.js';

export function useSaveStaffUser(staffUser, successMessage) {
  return useSaveRecord({
    path: '/staff/users',
    recordId: staffUser.id,
    // Admins can change their own account.
    refreshPaths: ['/staff/users', '/staff/session'],
    successMessage,
  });
}
