import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { IconButton } from '../../ui/IconButton.js';
import { BAR_MAX_FONT_SCALE } from '../../ui/PillBar.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

export function MyTipsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const openMyTips = () => navigation.navigate('MyTips');

  if (isCompact) {
    return <IconButton icon="history" label={t('tips.list.title')} onPress={openMyTips} />;
  }
  return (
    <Touchable onPress={openMyTips} style={styles.link}>
      <Text variant="labelMedium" color="info" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('tips.list.title')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '42%', paddingHorizontal: SPACING.md },
});
