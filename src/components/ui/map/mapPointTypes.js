/** The icon and tone of each type, in the order of the filter chips. */
export const MAP_POINT_APPEARANCES = {
  emergencyPhone: { icon: 'phone-alert', tone: 'info' },
  aed: { icon: 'heart-flash', tone: 'emergency' },
  policeOffice: { icon: 'police-badge', tone: 'primary' },
  building: { icon: 'office-building', tone: 'neutral' },
};

/** Returns "AED · Library", or only `name` for a building or if `name` includes the type's name. */
export function formatMapPointTitle({ type, name }, typeNames) {
  const typeName = typeNames[type];
  const isTypeRedundant =
    type === 'building' || name.toLowerCase().includes(typeName.toLowerCase());
  return isTypeRedundant ? name : `${typeName} · ${name}`;
}
