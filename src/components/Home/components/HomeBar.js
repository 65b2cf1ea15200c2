import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';

import { campusAtom } from '../../../state/directory/selectors.js';
import { saveProfile } from '../../../state/profile/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { Logo } from '../../ui/Logo.js';
import { BAR_MAX_FONT_SCALE, PillBar } from '../../ui/PillBar.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { CampusPickerSheet } from '../../ui/profile/CampusPickerSheet.js';

export function HomeBar() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const campus = useAtomValue(campusAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const campusName = campus?.name ?? t('home.chooseCampus');
  const settingsButton = (
    <IconButton
      icon="cog"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <PillBar leading={<Logo />} trailing={settingsButton}>
      <Touchable
        aria-label={t('profile.changeCampus', { campusName })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.campusButton}>
        <Text
          variant="labelLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.campusName}>
          {campusName}
        </Text>
        <Icon source="chevron-down" size={22} />
      </Touchable>
      {isPickerOpen && (
        <CampusPickerSheet
          title={t('profile.campus')}
          message={t('home.campusPickerMessage')}
          campusId={campus?.id}
          onSelect={(campusId) => saveProfile(store, { campusId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PillBar>
  );
}

const styles = StyleSheet.create({
  campusButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  campusName: { flexShrink: 1 },
});
