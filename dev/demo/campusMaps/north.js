import { createBox, createLine, createPoint, createPolygon, createRoundedBox } from './shapes.js';

/** A suburban campus around a square quad. */
export const NORTH_PLAN = {
  campusId: 'north',
  rotationDegrees: 0,
  layers: {
    building: [
      [createBox(-49, 70, 50, 120), 'Library', 'Open until 10 PM on weekdays'],
      [createBox(-126, 70, -68, 117), 'Science'],
      [createBox(-124, -47, -69, 47), 'Arts'],
      [createBox(68, -47, 108, 47), 'Gym'],
      [createBox(-49, -108, 50, -69), 'Student Center', 'Cafeteria, bookstore and health center'],
      [createPolygon('-124,-69 -69,-69 -69,-116 -96,-116 -96,-96 -124,-96'), 'Admissions'],
      [
        createPolygon(
          '-49,150 -14,150 -14,143 15,143 15,150 50,150 50,208 28,208 28,180 -27,180 -27,208 -49,208'
        ),
        'Humanities',
      ],
      [createPolygon('-126,146 -68,146 -68,200 -92,200 -92,184 -126,184'), 'Nursing'],
      [createPolygon('68,146 108,146 108,182 98,198 78,198 68,182'), 'Theater'],
      [createBox(-222, 70, -150, 112), 'Technology Center'],
      [createBox(68, -104, 108, -69), 'Public Safety'],
      [createBox(140, -50, 196, -8), 'Child Care Center'],
      [createBox(138, 30, 204, 110), 'Lot B', 'Parking garage'],
    ],
    emergencyPhone: [
      [createPoint(60, 60), 'Quad northeast', 'Blue-light pole between the Library and the Gym'],
      [createPoint(-60, -60), 'Quad southwest', 'Blue-light pole outside Admissions'],
      [createPoint(135, 24), 'Lot B', 'Ground level, beside the stairs'],
      [createPoint(-138, 2), 'Track', 'At the east gate'],
      [createPoint(-60, 133), 'North walk', 'Between Nursing and Humanities'],
    ],
    aed: [
      [createPoint(-32, 78), 'Library', 'First floor, beside the front desk'],
      [createPoint(88, -32), 'Gym', 'Lobby, left of the main court'],
      [createPoint(38, -77), 'Student Center', 'Cafeteria entrance'],
      [createPoint(-116, 77), 'Science', 'Second floor, by the elevator'],
    ],
    policeOffice: [[createPoint(88, -103), 'College Police', 'Public Safety, front desk']],
    lawn: [
      [createRoundedBox([-50, -50, 50, 50], 26)],
      [createRoundedBox([-226, -98, -150, 48], 38)],
      [createRoundedBox([-21, 186, 22, 210], 6)],
      [createRoundedBox([70, 70, 108, 122], 10)],
      [createRoundedBox([140, -100, 196, -60], 10)],
    ],
    path: [
      [createLine('-60,-131 -60,222')],
      [createLine('60,-122 60,222')],
      [createLine('-244,60 138,60')],
      [createLine('-138,-60 122,-60')],
      [createLine('-60,60 60,-60')],
      [createLine('-138,-137 -138,133 122,133')],
      [createLine('0,60 0,70')],
      [createLine('0,-60 0,-69')],
      [createLine('122,12 168,12 168,-8')],
    ],
    road: [
      [createLine('122,-170 122,250')],
      [createLine('-275,-147 235,-109')],
      [createLine('-244,-145 -244,120 -236,140 -160,214 -142,222 122,222')],
    ],
  },
};
