import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from './FormSection.js';
import { LocationRow } from './LocationRow.js';
import { ProgressLine } from './ProgressLine.js';
import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { pendingAttachmentAtom } from '../../../state/tips/atoms.js';
import { attachCurrentPosition, updateTipDraft } from '../../../state/tips/draft.js';
import { draftLocationAtom } from '../../../state/tips/selectors.js';
import { Chip } from '../../ui/Chip.js';
import { IconButton } from '../../ui/IconButton.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';

export function LocationField() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const location = useAtomValue(draftLocationAtom);
  const pendingAttachment = useAtomValue(pendingAttachmentAtom);
  const isGranted = useAtomValue(isLocationGrantedAtom);
  const [hasRequestedPosition, setHasRequestedPosition] = useState(false);

  async function requestPosition() {
    await attachCurrentPosition(store);
    setHasRequestedPosition(true);
  }

  if (location) {
    const removeButton = (
      <IconButton
        icon="close"
        label={t('tips.location.remove')}
        onPress={() => updateTipDraft(store, { location: null })}
      />
    );
    return (
      <FormSection title={t('tips.location.label')}>
        <LocationRow location={location} trailing={removeButton} />
      </FormSection>
    );
  }

  const chips = (
    <>
      <Chip
        icon="crosshairs-gps"
        label={t('tips.location.usePosition')}
        disabled={pendingAttachment !== null}
        onPress={requestPosition}
      />
      <Chip
        icon="map-marker"
        label={t('tips.location.usePin')}
        disabled={pendingAttachment !== null}
        onPress={() => navigation.navigate('TipPin')}
      />
    </>
  );
  return (
    <FormSection title={t('tips.location.label')} chips={chips}>
      {pendingAttachment === 'position' && <ProgressLine label={t('location.locating')} />}
      {hasRequestedPosition && !isGranted && (
        <LocationDeniedNotice message={t('tips.location.denied')} />
      )}
    </FormSection>
  );
}
