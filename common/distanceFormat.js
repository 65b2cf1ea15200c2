const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const IMPERIAL_REGION_PATTERN = /-(US|PR|LR|MM)\b/i;

/** Formats `distanceM` in feet and miles or in meters and kilometers, by the region of `locale`. */
export function formatDistance(distanceM, locale) {
  const units = IMPERIAL_REGION_PATTERN.test(locale)
    ? { length: distanceM / METERS_PER_FOOT, small: 'ft', large: 'mi', ratio: FEET_PER_MILE }
    : { length: distanceM, small: 'm', large: 'km', ratio: 1000 };
  const step = units.length < 100 ? 1 : 10;
  const roundedLength = Math.round(units.length / step) * step;
  if (roundedLength < 1000) {
    return `${roundedLength} ${units.small}`;
  }
  const largeLength = units.length / units.ratio;
  return `${largeLength.toLocaleString(locale, { maximumFractionDigits: 1 })} ${units.large}`;
}
