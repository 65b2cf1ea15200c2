import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction.js';
import { showToast } from '../../state/ui/actions.js';

/** Returns the props of a "Try again" Button that runs `syncAction` and reports its failure. */
export function useRetryAction(syncAction) {
  const { t } = useTranslation();
  const [retrySync, isLoading] = useAsyncAction(async (store) => {
    const hasSucceeded = await syncAction(store);
    if (!hasSucceeded) {
      showToast(store, 'errors.network');
    }
  });
  return { label: t('common.tryAgain'), isLoading, onPress: retrySync };
}
