import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenRow } from './components/ScreenRow.js';
import { SettingsSection } from './components/SettingsSection.js';
import { publicEmergencyContactAtom } from '../../state/calls/selectors.js';
import { districtAtom } from '../../state/directory/selectors.js';
import { SPACING } from '../../styles/theme.js';
import { useServices } from '../hooks/useServices.js';
import { Logo } from '../ui/Logo.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const districtName = useAtomValue(districtAtom)?.name ?? t('about.unnamedDistrict');
  const { phone } = useAtomValue(publicEmergencyContactAtom);

  return (
    <Screen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size="large" />
        <Text role="heading" variant="headlineMedium" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="secondaryText" selectable>
          {t('about.version', { appVersion })}
        </Text>
      </View>
      <Text isCentered>{t('about.description', { districtName })}</Text>
      <Notice icon="phone" title={t('about.limitTitle')} message={t('about.limit', { phone })} />
      <SettingsSection>
        <ScreenRow screen="PrivacyPolicy" textKey="privacyPolicy" icon="shield-lock" />
      </SettingsSection>
      <Text variant="bodyMedium" color="secondaryText" isCentered>
        {t('about.credits')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.lg },
  name: { marginTop: SPACING.md },
});
