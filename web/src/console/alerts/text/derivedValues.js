// What follows from the values of an alert's form and the district's directory.
import { getPlaceholderValue, listTextPlaceholders } from './textValues.js';

const ALL_CAMPUSES_TEXT = { en: 'all campuses', es: 'todos los campus' };
const ASSEMBLY_POINT_TEXT = {
  en: 'the nearest safe assembly point',
  es: 'el punto de reunión seguro más cercano',
};

/** Returns the chosen campuses. An empty list means all, or that none is chosen yet. */
export function listTargetCampusIds({ mode, campusIds }) {
  return mode === 'test' ? [] : campusIds;
}

export function isTargetBuilding(building, values) {
  const campusIds = listTargetCampusIds(values);
  return campusIds.length === 0 || campusIds.includes(building.campusId);
}

/** Returns the building that was selected, or else the only one with the typed name. */
function findNamedBuilding(values, buildings) {
  const name = getPlaceholderValue(values.placeholderValues.en, 'building').trim().toLowerCase();
  const matches = buildings.filter((building) =>
    values.buildingId
      ? building.id === values.buildingId
      : building.name.toLowerCase() === name && isTargetBuilding(building, values)
  );
  return matches.length === 1 ? matches[0] : null;
}

function describeTargetCampuses(values, campuses, language) {
  if (values.allCampuses || values.mode === 'test') {
    return campuses.length === 1 ? campuses[0].name : ALL_CAMPUSES_TEXT[language];
  }
  const names = campuses.filter(({ id }) => values.campusIds.includes(id)).map(({ name }) => name);
  return new Intl.ListFormat(language).format(names);
}

/** Beside {{building}}, {{campus}} is that building's campus, or '' if several could be meant. */
function getCampusDefault(values, { campuses, building }, language) {
  if (!listTextPlaceholders(values).includes('building')) {
    return describeTargetCampuses(values, campuses, language);
  }
  const campusIds = building ? [building.campusId] : listTargetCampusIds(values);
  const candidates = campuses.filter(({ id }) => campusIds.length === 0 || campusIds.includes(id));
  return candidates.length === 1 ? candidates[0].name : '';
}

/**
 * Returns `values` with the `building` and published `guide` that they name, the district's
 * `timeZone`, and `placeholderDefaults`: the text of the placeholders that need no typing.
 */
export function addDerivedValues(values, { campuses, buildings, guides, timeZone }) {
  const building = findNamedBuilding(values, buildings);
  const getDefaults = (language) => ({
    campus: getCampusDefault(values, { campuses, building }, language),
    place: building?.name ?? describeTargetCampuses(values, campuses, language),
    'assembly point': ASSEMBLY_POINT_TEXT[language],
  });
  return {
    ...values,
    building,
    guide: guides.find(({ id }) => id === values.guideId) ?? null,
    timeZone,
    placeholderDefaults: { en: getDefaults('en'), es: getDefaults('es') },
  };
}
