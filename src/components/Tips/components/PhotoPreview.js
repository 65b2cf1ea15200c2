import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { createStylesHook, FLOATING_SHADOW, RADIUS, SPACING } from '../../../styles/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { IconButton } from '../../ui/IconButton.js';

export function PhotoPreview({ photoId, onRemove }) {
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
