import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { districtAtom } from '../../../state/directory/selectors.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { Button } from '../../ui/Button.js';
import { ListRow } from '../../ui/ListRow.js';
import { Logo } from '../../ui/Logo.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';

const BENEFITS = [
  { name: 'alerts', icon: 'bell-ring', tone: 'primary' },
  { name: 'help', icon: 'phone', tone: 'emergency' },
  { name: 'walk', icon: 'walk', tone: 'success' },
];

export function WelcomeStep({ header, onNext }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const district = useAtomValue(districtAtom);

  return (
    <Screen header={header} footer={<Button label={t('onboarding.start')} onPress={onNext} />}>
      <View style={styles.hero}>
        <Logo size="large" />
        <Text
          role="heading"
          variant="headlineMedium"
          color="white"
          isCentered
          maxFontSizeMultiplier={1.4}>
          {t('onboarding.welcomeTitle')}
        </Text>
        {district?.name && (
          <Text variant="labelLarge" color="gold" isCentered>
            {district.name}
          </Text>
        )}
      </View>
      {BENEFITS.map(({ name, ...discProps }) => (
        <ListRow
          key={name}
          isTonal
          title={t(`onboarding.benefits.${name}.title`)}
          description={t(`onboarding.benefits.${name}.description`)}
          {...discProps}
        />
      ))}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.navy,
  },
}));
