// The policies mark each period that a district sets, around its default:
// <!--tipRetentionMonths-->2 years<!--/-->
const PERIOD_PATTERN = /<!--(\w+)-->[^<]*<!--\/-->/g;

const PHRASES = {
  en: {
    month: ['month', 'months'],
    year: ['year', 'years'],
    unknown: 'for a time that the district sets,',
  },
  es: {
    month: ['mes', 'meses'],
    year: ['año', 'años'],
    unknown: 'el tiempo que fije el distrito,',
  },
};

/** Returns, for example, "18 months" or "7 years". */
export function formatMonthCount(monthCount, language = 'en') {
  const [count, unit] = monthCount % 12 === 0 ? [monthCount / 12, 'year'] : [monthCount, 'month'];
  const [singular, plural] = PHRASES[language][unit];
  return `${count} ${count === 1 ? singular : plural}`;
}

/**
 * Returns the Markdown `policy` with the retention periods of `district`. Without `district` it
 * states no number, because the default could be false.
 */
export function fillPrivacyPolicy(policy, district, language) {
  return policy.replace(PERIOD_PATTERN, (_, setting) =>
    district?.[setting] ? formatMonthCount(district[setting], language) : PHRASES[language].unknown
  );
}
