import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';

const DISCS_BY_KIND = {
  police: { icon: 'police-badge', tone: 'emergency' },
  emergency: { icon: 'phone', tone: 'emergency' },
  nonEmergency: { icon: 'phone-in-talk', tone: 'primary' },
};

export function ContactRow({ contact: { name, description, phone, kind }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      description={description}
      accessibilityHint={t('call.callNumber', { phone })}
      onPress={onPress}
      {...DISCS_BY_KIND[kind]}>
      <Text variant="labelMedium">{phone}</Text>
    </ListRow>
  );
}
