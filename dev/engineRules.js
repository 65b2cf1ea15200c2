// ESLint rules against APIs that Hermes or Safari on iOS 15 lacks. Tests cannot detect their use,
// because Node and Chromium have them.
import { listApisMissingInSafari } from './safariSupport.js';

const HERMES_MESSAGE = "The phone app's Hermes lacks this API.";
const SAFARI_MESSAGE = 'Safari on iOS 15 lacks this API.';

// Intl.PluralRules is missing too, but the app polyfills it.
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];
const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SYNTAX = [
  "MemberExpression[object.name='Iterator']",
  // For example `map.values().filter(…)`. `Object.values()` returns an array.
  "MemberExpression[property.name!='next'] > CallExpression.object[callee.object.name!='Object'][callee.property.name=/^(entries|keys|matchAll|values)$/]",
].map((selector) => ({
  selector,
  message: 'Hermes and Safari on iOS 15 lack iterator helpers. Spread the iterator into an array.',
}));

const LOOKBEHIND_SYNTAX = {
  selector: String.raw`:matches(Literal[raw=/\(\?<[=!]/], TemplateElement[value.raw=/\(\?<[=!]/])`,
  message: 'Safari on iOS 15 lacks lookbehind in regular expressions.',
};

// ESLint knows no types, so a method of these classes is restricted by its name on any object.
const CLASSES_MATCHED_BY_METHOD = ['Array', 'Set', 'String'];
const INSTANCE_NAME_BY_CLASS = {
  Crypto: 'crypto',
  Document: 'document',
  Navigator: 'navigator',
  Window: 'window',
};
// The pages check for these members before each use.
const FEATURE_DETECTED_MEMBERS = ['audioSession', 'vibrate', 'wakeLock'];

const safariApis = listApisMissingInSafari().filter(
  ({ memberName }) => !FEATURE_DETECTED_MEMBERS.includes(memberName)
);

const safariGlobals = safariApis
  .filter(({ objectName }) => objectName === 'Window')
  .map(({ memberName }) => ({ name: memberName, message: SAFARI_MESSAGE }));

const safariProperties = safariApis.map(({ objectName, memberName }) => {
  const message = `Safari on iOS 15 lacks ${objectName}'s ${memberName}.`;
  return CLASSES_MATCHED_BY_METHOD.includes(objectName)
    ? { property: memberName, message }
    : { object: INSTANCE_NAME_BY_CLASS[objectName] ?? objectName, property: memberName, message };
});

export const HERMES_RULES = {
  'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
  'no-restricted-syntax': ['error', ...ITERATOR_HELPER_SYNTAX],
};

export const SAFARI_RULES = {
  'no-restricted-globals': ['error', ...safariGlobals],
  'no-restricted-properties': ['error', ...safariProperties],
  'no-restricted-syntax': ['error', ...ITERATOR_HELPER_SYNTAX, LOOKBEHIND_SYNTAX],
};

// ESLint replaces a rule's options instead of merging them.
export const HERMES_AND_SAFARI_RULES = {
  ...SAFARI_RULES,
  'no-restricted-properties': ['error', ...HERMES_PROPERTIES, ...safariProperties],
};
