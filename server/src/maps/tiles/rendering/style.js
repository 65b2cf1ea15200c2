import { BRAND_COLORS } from '@quadlight/common/colors.js';

export const TILE_COLORS = {
  ground: '#EDEFE6',
  lawn: '#CFE5C4',
  pavement: BRAND_COLORS.white,
  pavementEdge: '#DFE2D8',
  building: '#D9DCE3',
  buildingEdge: '#B9C0CC',
  label: '#3B4656',
  labelHalo: '#F4F5F7',
};

export const LINE_WIDTHS = {
  path: { widthM: 4, minWidthPx: 1.5 },
  road: { widthM: 9, minWidthPx: 4 },
};

export const EDGE_WIDTH_PX = 1.5;
export const MARKER_RADIUS_PX = 6;
