import aedSelected from '../../../assets/markers/aed-selected.png';
import aed from '../../../assets/markers/aed.png';
import buildingSelected from '../../../assets/markers/building-selected.png';
import building from '../../../assets/markers/building.png';
import destination from '../../../assets/markers/destination.png';
import emergencyPhoneSelected from '../../../assets/markers/emergency-phone-selected.png';
import emergencyPhone from '../../../assets/markers/emergency-phone.png';
import pin from '../../../assets/markers/pin.png';
import policeOfficeSelected from '../../../assets/markers/police-office-selected.png';
import policeOffice from '../../../assets/markers/police-office.png';
import position from '../../../assets/markers/position.png';

const IMAGES = { aed, building, destination, emergencyPhone, pin, policeOffice, position };
const SELECTED_IMAGES = {
  aed: aedSelected,
  building: buildingSelected,
  emergencyPhone: emergencyPhoneSelected,
  policeOffice: policeOfficeSelected,
};
const Z_INDEXES = { building: 1, other: 2, position: 3, selected: 4 };
const SIZES = { building: 64, other: 48, position: 28, selected: 56 };

/** Returns the width and height of the marker's image, in points. */
export function getMarkerSize(kind, isSelected = false) {
  return SIZES[isSelected && kind in SELECTED_IMAGES ? 'selected' : kind] ?? SIZES.other;
}

export function getMarkerZIndex(kind, isSelected = false) {
  return Z_INDEXES[isSelected ? 'selected' : kind] ?? Z_INDEXES.other;
}

export function getMarkerImage(kind, isSelected = false) {
  return (isSelected && kind in SELECTED_IMAGES ? SELECTED_IMAGES : IMAGES)[kind];
}
