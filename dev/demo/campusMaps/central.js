import { createBox, createLine, createPoint, createPolygon, createRoundedBox } from './shapes.js';

/** A downtown campus along a mall, on a tilted street grid. */
export const CENTRAL_PLAN = {
  campusId: 'central',
  rotationDegrees: -18,
  layers: {
    building: [
      [
        createPolygon('-55,132 -16,132 -16,124 16,124 16,132 55,132 55,170 -55,170'),
        'Founders Hall',
      ],
      [createBox(-112, 56, -42, 110), 'Learning Commons', 'Library and tutoring'],
      [createBox(-100, 10, -42, 44), 'Bookstore'],
      [
        createPolygon('42,12 122,12 122,110 42,110', '64,62 100,62 100,92 64,92'),
        'Health Sciences',
      ],
      [createPolygon('-118,-12 -42,-12 -42,-104 -74,-104 -74,-52 -118,-52'), 'Business'],
      [createBox(42, -54, 104, -12), 'Student Union'],
      [createPolygon('42,-66 96,-66 120,-78 120,-100 96,-112 42,-112'), 'Music Hall'],
      [createBox(-116, -200, -14, -150), 'Parking Garage'],
      [createBox(16, -192, 88, -150), 'Culinary Arts'],
    ],
    emergencyPhone: [
      [createPoint(-30, 114), 'Mall north', 'Blue-light pole outside the Learning Commons'],
      [createPoint(30, -60), 'Mall south', 'Blue-light pole outside the Student Union'],
      [createPoint(-10, -146), 'Parking Garage', 'Ground level, beside the elevator'],
      [createPoint(130, 0), 'Bus stop', 'At the east entrance'],
    ],
    aed: [
      [createPoint(-50, 62), 'Learning Commons', 'First floor, by the printers'],
      [createPoint(50, 18), 'Health Sciences', 'Main lobby'],
      [createPoint(80, -156), 'Culinary Arts', 'Outside the teaching kitchen'],
    ],
    policeOffice: [[createPoint(48, 138), 'College Police', 'Founders Hall, room 101']],
    lawn: [
      [createRoundedBox([-23, 22, 23, 107], 8)],
      [createRoundedBox([-23, -116, 23, -22], 8)],
      [createRoundedBox([-120, -112, -82, -60], 8)],
      [createRoundedBox([68, 126, 122, 172], 14)],
    ],
    path: [
      [createRoundedBox([-31, -15, 31, 15], 4)],
      [createLine('-30,-132 -30,114 30,114 30,-132')],
      [createLine('-138,0 140,0')],
      [createLine('-138,50 -30,50')],
      [createLine('30,-60 140,-60')],
      [createLine('0,114 0,124')],
      [createLine('0,-132 0,-218')],
    ],
    road: [
      [createLine('-138,-245 -138,215')],
      [createLine('140,-245 140,215')],
      [createLine('-165,188 167,188')],
      [createLine('-165,-132 167,-132')],
      [createLine('-165,-218 167,-218')],
    ],
  },
};
