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

// Markers are images because Android leaves red default pins behind custom marker views.
const IMAGES = { aed, building, destination, emergencyPhone, pin, policeOffice, position };
const SELECTED_IMAGES = {
  ...IMAGES,
  aed: aedSelected,
  building: buildingSelected,
  emergencyPhone: emergencyPhoneSelected,
  policeOffice: policeOfficeSelected,
};
const Z_INDEXES = { building: 1, other: 2, position: 3, selected: 4 };

export function getMarkerZIndex(kind, isSelected = false) {
  return Z_INDEXES[isSelected ? 'selected' : kind] ?? Z_INDEXES.other;
}

export function getMarkerImage(kind, isSelected = false) {
  return (isSelected ? SELECTED_IMAGES : IMAGES)[kind];
}
