import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { canPromptFor, fixPermission } from '../../state/permissions/actions.js';
import { permissionsAtom } from '../../state/permissions/atoms.js';

/** Returns the props of a Button that requests the permission `name`, or opens the settings. */
export function usePermissionFix(name) {
  const { t } = useTranslation();
  const store = useStore();
  const permission = useAtomValue(permissionsAtom)[name];
  return {
    label: canPromptFor(permission) ? t('common.turnOn') : t('common.openSettings'),
    onPress: () => fixPermission(store, name),
  };
}
