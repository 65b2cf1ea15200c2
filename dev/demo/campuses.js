// An invented district. Every number is in the 555-01xx range, which is reserved for fiction.

function createDailyHours(opensAt, closesAt) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, opensAt, closesAt }));
}

export const DEMO_CAMPUSES = [
  {
    id: 'north',
    name: 'North Campus',
    lat: 38.65,
    lng: -121.35,
    zoom: 17,
    policePhone: '(555) 555-0111',
    escortHours: createDailyHours('00:00', '00:00'),
  },
  {
    id: 'central',
    name: 'Central Campus',
    lat: 38.58,
    lng: -121.42,
    zoom: 17,
    policePhone: '(555) 555-0121',
    escortHours: createDailyHours('18:00', '02:00'),
  },
  {
    id: 'south',
    name: 'South Campus',
    lat: 38.46,
    lng: -121.42,
    zoom: 17,
    policePhone: '(555) 555-0131',
  },
];

export const DEMO_DISTRICT = {
  name: 'Alder Valley College District',
  timeZone: 'America/Los_Angeles',
  officeHours: createDailyHours('06:00', '23:00'),
  closedDates: [],
  publicEmergencyNumber: '(555) 555-0199',
  dutyMailbox: 'duty@example.edu',
};
