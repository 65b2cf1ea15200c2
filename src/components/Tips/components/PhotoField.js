import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from './FormSection.js';
import { PhotoPreview } from './PhotoPreview.js';
import { ProgressLine } from './ProgressLine.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { pendingAttachmentAtom } from '../../../state/tips/atoms.js';
import { pickDraftPhoto, setDraftPhoto } from '../../../state/tips/draft.js';
import { draftPhotoIdAtom } from '../../../state/tips/selectors.js';
import { Chip } from '../../ui/Chip.js';
import { PermissionNotice } from '../../ui/PermissionNotice.js';

const SOURCE_ICONS = { camera: 'camera', library: 'image' };

export function PhotoField() {
  const { t } = useTranslation();
  const store = useStore();
  const photoId = useAtomValue(draftPhotoIdAtom);
  const pendingAttachment = useAtomValue(pendingAttachmentAtom);
  const isCameraGranted = useAtomValue(permissionsAtom).camera?.status === 'granted';
  const [lastSource, setLastSource] = useState(null);

  async function pickPhoto(source) {
    await pickDraftPhoto(store, source);
    setLastSource(source);
  }

  if (photoId) {
    return (
      <FormSection title={t('tips.photo.label')}>
        <PhotoPreview photoId={photoId} onRemove={() => setDraftPhoto(store, null)} />
      </FormSection>
    );
  }

  const chips = Object.entries(SOURCE_ICONS).map(([source, icon]) => (
    <Chip
      key={source}
      icon={icon}
      label={t(`tips.photo.${source}`)}
      disabled={pendingAttachment !== null}
      onPress={() => pickPhoto(source)}
    />
  ));
  return (
    <FormSection title={t('tips.photo.label')} chips={chips}>
      {pendingAttachment in SOURCE_ICONS && <ProgressLine label={t('tips.photo.preparing')} />}
      {lastSource === 'camera' && !isCameraGranted && (
        <PermissionNotice
          name="camera"
          icon="camera-off"
          title={t('tips.photo.denied')}
          message={t('tips.photo.deniedMessage')}
        />
      )}
    </FormSection>
  );
}
