import { useTranslation } from 'react-i18next';

import { PillBar } from '../../ui/PillBar.js';
import { useHelpStatus } from '../useHelpStatus.js';

export function StatusPillBar({ request }) {
  const { t } = useTranslation();
  const { status, isOutdated } = useHelpStatus(request);
  const title = isOutdated ? t('common.notConnected') : t(`help.statuses.${status}.title`);
  return <PillBar title={title} />;
}
