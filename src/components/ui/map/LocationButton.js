import { useAtomValue, useStore } from 'jotai';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { locatePhone } from '../../../state/position/actions.js';
import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { showToast } from '../../../state/ui/actions.js';
import { createStylesHook, FLOATING_SHADOW, RADIUS } from '../../../styles/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { IconButton } from '../IconButton.js';
import { LocationDeniedNotice } from '../LocationDeniedNotice.js';
import { ModalSheet } from '../ModalSheet.js';

export const LocationButton = memo(function LocationButton({ mapRef }) {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const isGranted = useAtomValue(isLocationGrantedAtom);
  const [findPosition, isLocating] = useAsyncAction(locatePhone);
  const [isRationaleOpen, setIsRationaleOpen] = useState(false);

  async function handlePress() {
    const position = await findPosition();
    if (position) {
      mapRef.current?.moveCamera({ lat: position.lat, lng: position.lng });
    } else if (store.get(isLocationGrantedAtom)) {
      showToast(store, 'location.noFix');
    } else {
      setIsRationaleOpen(true);
    }
  }

  return (
    <>
      <IconButton
        icon={isGranted ? 'crosshairs-gps' : 'crosshairs-question'}
        label={t('map.myLocation')}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={handlePress}
        style={styles.button}
      />
      {isRationaleOpen && !isGranted && (
        <ModalSheet title={t('map.myLocation')} onClose={() => setIsRationaleOpen(false)}>
          <LocationDeniedNotice message={t('map.locationDenied')} />
        </ModalSheet>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
