import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRow } from './LocationRow.js';
import { PhotoOmittedNotice } from './PhotoOmittedNotice.js';
import { RefCodeCard } from './RefCodeCard.js';
import { TipRow } from './TipRow.js';
import { Badge } from '../../ui/Badge.js';
import { ModalSheet } from '../../ui/ModalSheet.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { STATUS_APPEARANCES } from '../tipAppearances.js';

export function SentTipRow({ tip }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { category, description, status, refCode, lat, hasPhoto, isPhotoOmitted } = tip;
  const statusLabel = t(`tips.statuses.${status}.label`);
  const badges = (
    <>
      <Badge label={statusLabel} {...STATUS_APPEARANCES[status]} />
      <Badge label={t('tips.refCode.short', { refCode })} />
      {hasPhoto && <Badge icon="image" label={t('tips.photo.badge')} />}
      {isPhotoOmitted && <Badge icon="image-off" tone="warning" label={t('tips.photo.omitted')} />}
    </>
  );

  return (
    <>
      <TipRow
        tip={tip}
        badges={badges}
        isTonal={status === 'closed'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={t(`tips.categories.${category}`)} onClose={() => setIsSheetOpen(false)}>
          <Notice
            title={statusLabel}
            message={t(`tips.statuses.${status}.message`)}
            {...STATUS_APPEARANCES[status]}
          />
          <Text selectable>{description}</Text>
          {isPhotoOmitted && <PhotoOmittedNotice />}
          {Number.isFinite(lat) && <LocationRow location={tip} />}
          <RefCodeCard refCode={refCode} />
        </ModalSheet>
      )}
    </>
  );
}
