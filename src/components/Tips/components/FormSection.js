import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

/** A titled part of the tip form: a wrapping row of `chips`, then `children`. */
export function FormSection({ title, role, chips, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {chips && (
        <View role={role} aria-label={role && title} style={styles.chips}>
          {chips}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
