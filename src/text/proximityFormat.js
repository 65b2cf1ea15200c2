/** Puts the result of `getProximity` into words: "Near Library, North Campus". */
export function describeProximity({ isOnCampus, campusName, buildingName }, t) {
  if (buildingName) {
    return t('location.nearBuilding', { buildingName, campusName });
  }
  return isOnCampus ? t('location.onCampus', { campusName }) : t('location.offCampus');
}
