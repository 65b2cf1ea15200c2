export const MAP_LAYERS = {
  building: { label: 'Buildings', noun: 'building' },
  emergencyPhone: { label: 'Emergency phones', noun: 'emergency phone' },
  aed: { label: 'AEDs', noun: 'AED' },
  policeOffice: { label: 'Police offices', noun: 'police office' },
  path: { label: 'Footpaths', noun: 'footpath' },
  road: { label: 'Roads', noun: 'road' },
  lawn: { label: 'Lawns', noun: 'lawn' },
};
