import { MEMBER_ROLES } from '@quadlight/common/enums.js';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../RadioList.js';

const ROLE_ICONS = { student: 'school', faculty: 'human-male-board', staff: 'badge-account' };

export function RoleRadioList(radioListProps) {
  const { t } = useTranslation();
  const options = MEMBER_ROLES.map((role) => ({
    value: role,
    title: t(`profile.roles.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return <RadioList label={t('profile.role')} options={options} {...radioListProps} />;
}
