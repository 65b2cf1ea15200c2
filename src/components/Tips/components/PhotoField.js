import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { FormSection } from './FormSection.js';
import { ProgressLine } from './ProgressLine.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { pendingAttachmentAtom } from '../../../state/tips/atoms.js';
import { pickDraftPhoto, setDraftPhoto } from '../../../state/tips/draft.js';
import { draftPhotoIdAtom } from '../../../state/tips/selectors.js';
import { createStylesHook, FLOATING_SHADOW, RADIUS, SPACING } from '../../../styles/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { Chip } from '../../ui/Chip.js';
import { IconButton } from '../../ui/IconButton.js';
import { PermissionNotice } from '../../ui/PermissionNotice.js';

const SOURCE_ICONS = { camera: 'camera', library: 'image' };

function PhotoPreview({ photoId, onRemove }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const styles = useStyles('neutral');
  return (
    <View style={styles.frame}>
      {/* Uncropped, so that the sender sees everything that the photo reveals. */}
      <Image
        alt={t('tips.photo.attached')}
        source={{ uri: photos.getPhotoUri(photoId) }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={styles.photo}
      />
      <IconButton
        icon="close"
        label={t('tips.photo.remove')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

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

const useStyles = createStylesHook(({ colors }, tone) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: tone.container },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  removeButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
