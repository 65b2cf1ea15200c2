import { useTranslation } from 'react-i18next';

import { LocationRow } from './LocationRow.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';

export function PinSheet({ pin, onConfirm }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('tips.pin.title')}
      footer={pin && <Button icon="check" label={t('tips.pin.confirm')} onPress={onConfirm} />}>
      {pin ? <LocationRow location={pin} /> : <Text>{t('tips.pin.instruction')}</Text>}
    </Sheet>
  );
}
