/** The name of an imported feature that has none, by layer. */
export const DEFAULT_FEATURE_NAMES = {
  building: 'Building',
  emergencyPhone: 'Emergency phone',
  aed: 'AED',
  policeOffice: 'Police office',
  path: 'Path',
  road: 'Road',
  lawn: 'Lawn',
};
