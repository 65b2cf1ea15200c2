import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState.js';
import { LoadingState } from './LoadingState.js';
import { useRetryAction } from '../hooks/useRetryAction.js';

/**
 * Says why server data is absent, by the `statusAtom` of `syncAction`: it is loading, the request
 * failed, or there is none. `textKey` has `loading`, `failed.{title,message}` and
 * `empty.{title,message}`.
 */
export function MissingContent({ statusAtom, syncAction, textKey, icon }) {
  const { t } = useTranslation();
  const status = useAtomValue(statusAtom);
  const retryAction = useRetryAction(syncAction);

  if (status === 'pending') {
    return <LoadingState label={t(`${textKey}.loading`)} />;
  }
  const cause = status === 'failed' ? 'failed' : 'empty';
  return (
    <EmptyState
      icon={status === 'failed' ? 'cloud-off-outline' : icon}
      title={t(`${textKey}.${cause}.title`)}
      message={t(`${textKey}.${cause}.message`)}
      action={retryAction}
    />
  );
}
