const SAME_VALUE_NAME_PATTERN = /^(SAME|FIPS6?)$/i;
const SAME_VALUE_PATTERN = /^(\d)(\d{2})(\d{3})$/;

/** Returns the `[county part, state, county]` of a SAME code, or undefined for another geocode. */
function parseSameCode({ valueName, value }) {
  // A five-digit FIPS code is the SAME code without its leading zero.
  const match = SAME_VALUE_PATTERN.exec(value.padStart(6, '0'));
  return SAME_VALUE_NAME_PATTERN.test(valueName) ? match?.slice(1).map(Number) : undefined;
}

function formatGeocode({ valueName, value }) {
  return `${valueName}=${value}`.toLowerCase();
}

export function areGeocodesOverlapping(first, second) {
  const [firstParts, secondParts] = [first, second].map(parseSameCode);
  if (!firstParts || !secondParts) {
    return formatGeocode(first) === formatGeocode(second);
  }
  // A zero stands for the whole county, country or state.
  return firstParts.every(
    (part, index) => part === secondParts[index] || part === 0 || secondParts[index] === 0
  );
}
