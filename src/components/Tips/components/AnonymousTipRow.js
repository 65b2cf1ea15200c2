import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoOmittedNotice } from './PhotoOmittedNotice.js';
import { RefCodeCard } from './RefCodeCard.js';
import { removeAnonymousTip } from '../../../state/tips/actions.js';
import { Button } from '../../ui/Button.js';
import { ListRow } from '../../ui/ListRow.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Text } from '../../ui/Text.js';

export function AnonymousTipRow({ tip: { refCode, isPhotoOmitted } }) {
  const { t } = useTranslation();
  const store = useStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('tips.anonymous.title');
  const removeButton = (
    <Button
      variant="outlined"
      tone="emergency"
      label={t('tips.anonymous.removeCode')}
      onPress={() => removeAnonymousTip(store, refCode)}
    />
  );

  return (
    <>
      <ListRow
        icon="incognito"
        tone="neutral"
        title={title}
        description={t('tips.anonymous.summary', { refCode })}
        onPress={() => setIsSheetOpen(true)}>
        {isPhotoOmitted && (
          <Text variant="labelMedium" color="warning">
            {t('tips.photo.omitted')}
          </Text>
        )}
      </ListRow>
      {isSheetOpen && (
        <ModalSheet title={title} footer={removeButton} onClose={() => setIsSheetOpen(false)}>
          <RefCodeCard refCode={refCode} />
          {isPhotoOmitted && <PhotoOmittedNotice />}
          <Text>{t('tips.anonymous.explanation')}</Text>
        </ModalSheet>
      )}
    </>
  );
}
