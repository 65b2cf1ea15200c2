export const BRAND_COLORS = {
  navy: '#12315B',
  gold: '#F6C343',
  blue: '#1559C9',
  green: '#1B7040',
  red: '#C4122F',
  ink: '#16202E',
  white: '#FFFFFF',
};

// Each status color has a contrast of at least 4.5 on `background`, `surface` and its container.
export const LIGHT_COLORS = {
  background: '#F4F6F9',
  surface: BRAND_COLORS.white,
  border: '#D5DBE5',
  outline: '#737F91',
  text: BRAND_COLORS.ink,
  secondaryText: '#4C5869',
  primary: BRAND_COLORS.navy,
  onPrimary: BRAND_COLORS.white,
  info: BRAND_COLORS.blue,
  infoContainer: '#E1EBFB',
  success: BRAND_COLORS.green,
  successContainer: '#DFF2E6',
  warning: '#8A4B00',
  warningContainer: '#FFF1D0',
  emergency: BRAND_COLORS.red,
  emergencyContainer: '#FBE4E8',
};

export const DARK_COLORS = {
  background: '#0D1521',
  surface: '#182334',
  border: '#2E3C52',
  outline: '#8794A8',
  text: '#EDF1F7',
  secondaryText: '#B1BCCC',
  primary: '#A9C7F7',
  onPrimary: '#0B2142',
  info: '#8DB8FF',
  infoContainer: '#172F55',
  success: '#7AD6A0',
  successContainer: '#133523',
  warning: '#F6C877',
  warningContainer: '#3B2A0A',
  emergency: '#FF9AA9',
  emergencyContainer: '#46121D',
};
