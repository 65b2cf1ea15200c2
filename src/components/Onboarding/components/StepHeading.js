import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Text } from '../../ui/Text.js';

export function StepHeading({ title, message }) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headlineLarge" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
