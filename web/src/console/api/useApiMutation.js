import { useMutation } from '@tanstack/react-query';

import { refreshQueries } from './refreshQueries.js';
import { useToast } from '../components/status/Toast.jsx';
import { describeError } from '../components/status/errorMessages.js';

/**
 * Returns a mutation that refreshes the lists and records under `refreshPaths`, also after a
 * failure, and shows `successMessage`. `hasErrorToast` is for a button outside any form or dialog.
 */
export function useApiMutation(mutationFn, options = {}) {
  const { refreshPaths = [], successMessage, hasErrorToast = false } = options;
  const showToast = useToast();
  return useMutation({
    mutationFn,
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => hasErrorToast && showToast(describeError(error)),
    onSettled: () => refreshPaths.forEach((path) => refreshQueries([path])),
  });
}
