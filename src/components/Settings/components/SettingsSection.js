import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { Card } from '../../ui/Card.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

export function SettingsSection({ title, children }) {
  return (
    <>
      {title && <SectionHeader title={title} />}
      <Card style={styles.rows}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0, overflow: 'hidden', paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
