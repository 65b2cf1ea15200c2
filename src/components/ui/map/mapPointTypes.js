/** The icon and tone of each type, in the order of the filter chips. */
export const MAP_POINT_APPEARANCES = {
  emergencyPhone: { icon: 'phone-alert', tone: 'info' },
  aed: { icon: 'heart-flash', tone: 'emergency' },
  policeOffice: { icon: 'police-badge', tone: 'primary' },
  building: { icon: 'office-building', tone: 'neutral' },
};

/** Returns "AED · Library", or only the name if that already says what the point is. */
export function formatMapPointTitle({ type, name }, typeNames) {
  const typeName = typeNames[type];
  const isNameEnough = type === 'building' || name.toLowerCase().includes(typeName.toLowerCase());
  return isNameEnough ? name : `${typeName} · ${name}`;
}
