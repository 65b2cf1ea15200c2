import {
  createArc,
  createBox,
  createDisc,
  createLine,
  createPoint,
  createPolygon,
  createRoundedBox,
} from './shapes.js';

/** A small, newer campus around a round green, inside a loop road. */
export const SOUTH_PLAN = {
  campusId: 'south',
  rotationDegrees: 8,
  layers: {
    building: [
      [
        createPolygon('-34,66 34,66 56,116 -56,116'),
        'Learning Center',
        'Library and computer labs',
      ],
      [createPolygon('66,-32 126,-52 126,52 66,32'), 'Engineering'],
      [createPolygon('-66,-32 -66,32 -128,32 -128,-12 -108,-12 -108,-32'), 'Agriculture'],
      [createPolygon('-34,-66 34,-66 48,-108 -48,-108'), 'Welcome Center'],
      [createDisc([-92, 88], 21), 'Planetarium'],
      [createBox(-250, -24, -188, 26), 'Greenhouse'],
      [createPolygon('186,-46 258,-46 258,36 226,36 226,2 186,2'), 'Auto Shop'],
      [createBox(70, 170, 130, 216), 'Field House'],
    ],
    emergencyPhone: [
      [createPoint(37, 37), 'The Green', 'Blue-light pole on the northeast side'],
      [createPoint(-104, -104), 'Loop Road', 'At the shuttle stop'],
      [createPoint(60, 176), 'Soccer field', 'Beside the Field House'],
    ],
    aed: [
      [createPoint(-26, 72), 'Learning Center', 'Inside the main entrance'],
      [createPoint(122, 176), 'Field House', 'Outside the training room'],
      [createPoint(192, -6), 'Auto Shop', 'Beside the tool counter'],
    ],
    policeOffice: [[createPoint(38, -102), 'College Police', 'Welcome Center, east door']],
    lawn: [
      [createDisc([0, 0], 46)],
      [createDisc([88, 92], 20)],
      [createDisc([118, -78], 10)],
      [createDisc([-116, -66], 16)],
      [createRoundedBox([-60, -138, 60, -118], 10)],
      [createRoundedBox([-70, 178, 50, 248], 8)],
      [createRoundedBox([-250, -92, -180, -36], 6)],
    ],
    path: [
      [createArc([0, 0], 52)],
      [createLine('-113,-113 -37,-37')],
      [createLine('113,-113 37,-37')],
      [createLine('-37,37 -77,73')],
      [createLine('37,37 62,66 62,190 70,190')],
      [createLine('0,-66 0,66')],
      [createLine('-66,0 -52,0')],
      [createLine('66,0 52,0')],
      [createLine('-188,8 -128,8')],
      [createLine('126,-20 186,-20')],
    ],
    road: [
      [createArc([0, 0], 160)],
      [createLine('0,-160 0,-215')],
      [createLine('-200,-215 200,-215')],
    ],
  },
};
