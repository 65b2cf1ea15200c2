import compatData from '@mdn/browser-compat-data/forLegacyNode';

const MIN_IOS_VERSION = 15;

// MDN lists behaviors, such as `options_parameter`, beside the members, and marks a static member of
// a web API with a suffix.
const MEMBER_KEY_PATTERN = /^[a-z][a-zA-Z0-9]*(_static)?$/;

function isSupported(feature) {
  return [feature.__compat.support.safari_ios].flat().some((statement) => {
    // `version_added` is a version such as "15.4" or "≤4", or false.
    const addedVersion = parseFloat(String(statement.version_added).replace('≤', ''));
    return addedVersion <= MIN_IOS_VERSION && !statement.prefix && !statement.alternative_name;
  });
}

function listUnsupportedMembers([objectName, feature]) {
  if (!isSupported(feature)) {
    return [{ objectName: 'Window', memberName: objectName }];
  }
  return Object.keys(feature)
    .filter((key) => MEMBER_KEY_PATTERN.test(key) && feature[key].__compat)
    .filter((key) => !isSupported(feature[key]))
    .map((key) => ({
      objectName,
      memberName: key.replace('_static', ''),
      isStaticOnly: key.endsWith('_static'),
    }));
}

/**
 * Returns `{objectName, memberName, isStaticOnly}` for each JavaScript or web API that Safari lacks on
 * iOS 15.0, according to MDN. A global is a member of `Window`. `isStaticOnly` distinguishes
 * `Response.json` from the older `Response.prototype.json`.
 */
export function listApisMissingInSafari() {
  const features = { ...compatData.javascript.builtins, ...compatData.api };
  return Object.entries(features).flatMap(listUnsupportedMembers);
}
