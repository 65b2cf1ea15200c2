import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice.js';
import { isDisconnectedAtom } from '../../state/connection/selectors.js';

/** Appears while the server is unreachable. `message` says what that means for the screen. */
export function ConnectionNotice({ message }) {
  const { t } = useTranslation();
  return (
    useAtomValue(isDisconnectedAtom) && (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={t('common.notConnected')}
        message={message}
      />
    )
  );
}
