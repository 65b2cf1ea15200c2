import { Image, StyleSheet } from 'react-native';

import logoImage from '../../../assets/logo.png';
import { SPACING } from '../../styles/theme.js';

export function Logo({ size = 'small' }) {
  return <Image aria-hidden source={logoImage} style={styles[size]} />;
}

const styles = StyleSheet.create({
  small: { width: 40, height: 40, marginLeft: 2, marginRight: SPACING.md },
  large: { width: 136, height: 136 },
});
