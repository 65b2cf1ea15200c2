const PHRASES_BY_ACTION = {
  'alert.allClear': 'sent an all-clear',
  'alert.cancel': 'withdrew an alert as sent in error',
  'alert.export': 'exported the alert records',
  'alert.send': 'sent an alert',
  'alert.update': 'sent an alert update',
  'capDraft.acknowledge': 'acknowledged a message from another system',
  'capDraft.dismiss': 'dismissed a message from another system',
  'capDraft.send': 'approved a message from another system',
  'contact.reorder': 'reordered a campus’s contacts',
  'conversation.status': 'changed a chat’s status',
  'district.testMail': 'sent a test email',
  'district.update': 'changed the district settings',
  'helpRequest.acknowledge': 'acknowledged a help request',
  'helpRequest.mute': 'muted a phone’s help request alarm for an hour',
  'helpRequest.resolve': 'resolved a help request',
  'integration.create': 'created an integration key',
  'integration.revoke': 'revoked an integration key',
  'mapLayer.delete': 'cleared a map layer',
  'mapLayer.import': 'imported a map file',
  'message.send': 'sent a message to a member',
  'session.create': 'signed in',
  'session.delete': 'signed out',
  'staffUser.invite': 'invited a staff member',
  'staffUser.link': 'sent a new account link',
  'staffUser.resetSecondFactor': 'reset an account’s password and authenticator',
  'staffUser.setPassword': 'set their password',
  'staffUser.update': 'changed a staff account',
  'tip.note': 'added a note to a tip',
  'tip.status': 'changed a tip’s status',
  'walk.acknowledge': 'acknowledged a flagged walk',
  'walk.close': 'closed a flagged walk',
  'walk.view': 'viewed a flagged walk’s position and contacts',
};

const RECORD_NOUNS = {
  alertTemplate: 'an alert template',
  campus: 'a campus',
  contact: 'a contact',
  guide: 'a guide',
  mapPoint: 'a map point',
  testDevice: 'a test phone',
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
