import { formatDistance } from '@quadlight/common/distanceFormat.js';

const PHRASES = {
  en: {
    nearBuilding: (building, campus) => `Near ${building}, ${campus}`,
    onCampus: (campus) => `On ${campus}`,
    offCampus: (distance, campus) => `Off campus, ${distance} from ${campus}`,
  },
  es: {
    nearBuilding: (building, campus) => `Cerca de ${building}, ${campus}`,
    onCampus: (campus) => `En ${campus}`,
    offCampus: (distance, campus) => `Fuera del campus, a ${distance} de ${campus}`,
  },
};

/** Returns a position in words, such as "Near Library, North Campus". */
export function describeProximity(proximity, language = 'en') {
  const { isOnCampus, campusName, campusDistanceM, buildingName } = proximity;
  const phrases = PHRASES[language];
  if (!isOnCampus) {
    return phrases.offCampus(formatDistance(campusDistanceM, navigator.language), campusName);
  }
  return buildingName
    ? phrases.nearBuilding(buildingName, campusName)
    : phrases.onCampus(campusName);
}
