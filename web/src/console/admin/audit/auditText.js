const PHRASES_BY_ACTION = {
  'contact.reorder': 'reordered a campus’s contacts',
  'district.testMail': 'sent a test email',
  'district.update': 'changed the district settings',
  'integration.create': 'created an integration key',
  'integration.revoke': 'revoked an integration key',
  'mapLayer.delete': 'cleared a map layer',
  'mapLayer.import': 'imported a map file',
};

const RECORD_NOUNS = {
  alertTemplate: 'an alert template',
  campus: 'a campus',
  contact: 'a contact',
  guide: 'a guide',
  mapPoint: 'a map point',
};

const RECORD_VERBS = { create: 'added', update: 'changed', delete: 'deleted' };

/** Returns the words that follow a staff user's name for `action`, such as "contact.update". */
export function describeAuditAction(action) {
  const [subject, operation] = action.split('.');
  if (subject in RECORD_NOUNS && operation in RECORD_VERBS) {
    return `${RECORD_VERBS[operation]} ${RECORD_NOUNS[subject]}`;
  }
  return PHRASES_BY_ACTION[action] ?? 'made a change';
}
