import { useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';

import { toastAtom } from '../../state/atoms/overlays.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';

export function Toast() {
  const { t } = useTranslation();
  const [toast, setToast] = useAtom(toastAtom);
  const message = toast && t(toast.textKey, toast.values);
  const dismissToast = () => setToast(null);
  useAnnouncement(message);

  return (
    toast && (
      <Snackbar
        key={toast.id}
        visible
        onDismiss={dismissToast}
        onIconPress={dismissToast}
        iconAccessibilityLabel={t('common.dismiss')}>
        {message}
      </Snackbar>
    )
  );
}
