// The wording of audit entries, for the console, the log's search and its export.
import { formatMonthCount } from './privacyPolicy.js';
import { formatReference } from './records.js';

const PHRASES_BY_ACTION = {
  'alert.allClear': 'sent an all-clear',
  'alert.cancel': 'withdrew an alert as sent in error',
  'alert.cleryDetails': 'changed an alert’s Clery record',
  'alert.export': 'exported the alert records',
  'alert.rollCall': 'asked “Are you safe?”',
  'alert.send': 'sent an alert',
  'alert.update': 'sent an alert update',
  'alert.withdrawPhoto': 'withdrew an alert’s photo',
  'audit.export': 'exported the audit log',
  'capDraft.acknowledge': 'acknowledged a message from another system',
  'capDraft.dismiss': 'dismissed a message from another system',
  'capDraft.send': 'approved a message from another system',
  'contact.reorder': 'reordered a campus’s contacts',
  'conversation.acknowledge': 'acknowledged a chat’s alarm',
  'conversation.status': 'changed a chat’s status',
  'district.testMail': 'sent a test email',
  'district.update': 'changed the district settings',
  'escalation.test': 'sent a test page',
  'escalation.update': 'changed the escalation steps',
  'groupMessage.send': 'sent a message to a group',
  'helpRequest.acknowledge': 'acknowledged a help request',
  'helpRequest.mute': 'muted a phone’s help request alarm for an hour',
  'helpRequest.note': 'added a note to a help request',
  'helpRequest.resolve': 'resolved a help request',
  'helpRequest.responderCreate': 'created an officer’s link to a help request',
  'helpRequest.responderOpen': 'opened their link to a help request',
  'helpRequest.responderRevoke': 'withdrew an officer from a help request',
  'helpRequest.responderStatus': 'set an officer’s status',
  'incident.acknowledge': 'acknowledged several help requests at once',
  'incident.export': 'exported an incident’s after-action record',
  'incident.message': 'sent a message to a room or a building',
  'incident.note': 'added to an incident’s log',
  'incident.print': 'opened an incident’s after-action record',
  'incident.resolve': 'resolved several help requests at once',
  'incident.roomNotReached': 'marked a room as not reached',
  'incident.roomReached': 'marked a room as reached',
  'integration.create': 'created an integration',
  'integration.revoke': 'revoked an integration',
  'integration.test': 'sent a test to a webhook',
  'integration.update': 'changed an integration',
  'mapLayer.delete': 'cleared a map layer',
  'mapLayer.import': 'imported a map file',
  'message.send': 'sent a message to a member',
  'scheduledAlert.acknowledge': 'acknowledged a scheduled alert that was not sent',
  'scheduledAlert.cancel': 'cancelled a scheduled alert',
  'scheduledAlert.create': 'scheduled an alert',
  'scheduledAlert.update': 'changed a scheduled alert',
  'record.caseNumber': 'changed a record’s case number',
  'record.export': 'exported records',
  'record.hold': 'put a record on hold',
  'record.print': 'opened records for printing',
  'record.release': 'released a record’s hold',
  'session.create': 'signed in',
  'session.delete': 'signed out',
  'staffUser.delete': 'removed an invitation',
  'staffUser.invite': 'invited a staff member',
  'staffUser.link': 'sent a new account link',
  'staffUser.recoveryCodes': 'made new recovery codes',
  'staffUser.resetSecondFactor': 'reset an account’s password and authenticator',
  'staffUser.setPassword': 'set their password',
  'staffUser.update': 'changed a staff account',
  'tip.acknowledge': 'acknowledged a tip’s alarm',
  'tip.note': 'added a note to a tip',
  'tip.openChat': 'opened the chat of a tip’s sender',
  'tip.status': 'changed a tip’s status',
  'walk.acknowledge': 'acknowledged a flagged walk',
  'walk.close': 'closed a flagged walk',
  'walk.note': 'added a note to a flagged walk',
  'walk.view': 'viewed a walk’s position and contacts',
};

// Who acted, for an entry without a staff user.
const ACTORS_BY_ACTION = { 'helpRequest.responderOpen': 'An officer' };

const RECORD_NOUNS = {
  alertTemplate: 'an alert template',
  campus: 'a campus',
  contact: 'a contact',
  dutyDevice: 'a duty phone',
  guide: 'a guide',
  mapPoint: 'a map point',
  presetReply: 'a preset reply',
  testDevice: 'a test phone',
};

const RECORD_VERBS = { create: 'added', update: 'changed', delete: 'deleted' };

const RECORD_TYPES_BY_SUBJECT = { conversation: 'chat', helpRequest: 'helpRequest', walk: 'walk' };

// A field or an enum value that is not listed is labeled with the words of its name.
const LABELS = {
  aed: 'AED',
  admin: 'Administrator',
  appStoreUrl: 'App Store link',
  body: 'Message',
  bodyMarkdown: 'Text',
  chatRetentionMonths: 'Chats kept for',
  confirmedAt: 'Threat confirmed',
  defaultCampusIds: 'Default campuses',
  helpRequestRetentionMonths: 'Help requests kept for',
  info: 'Information',
  isAnnounced: 'Announced',
  isDisabled: 'Disabled',
  isPublished: 'Published',
  lat: 'Latitude',
  lng: 'Longitude',
  nonEmergency: 'Non-emergency',
  received: 'New',
  reportedAt: 'Threat reported',
  playStoreUrl: 'Google Play link',
  tipRetentionMonths: 'Tips kept for',
};

const SPANISH_FIELD_PREFIX = 'translations.es.';
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function getLabel(name) {
  const words = name.replace(/[A-Z]/g, ' $&').toLowerCase();
  return LABELS[name] ?? words[0].toUpperCase() + words.slice(1);
}

function formatSpan({ day, opensAt, closesAt }) {
  return `${DAY_NAMES[day]} ${opensAt}–${closesAt}`;
}

const FORMATTERS_BY_FIELD = {
  chatRetentionMonths: formatMonthCount,
  cleryCategory: getLabel,
  escortHours: formatSpan,
  geocodes: ({ valueName, value }) => `${valueName} ${value}`,
  helpRequestRetentionMonths: formatMonthCount,
  kind: getLabel,
  officeHours: formatSpan,
  role: getLabel,
  severity: getLabel,
  status: getLabel,
  tipRetentionMonths: formatMonthCount,
  type: getLabel,
};

function getFieldLabel(field) {
  return field.startsWith(SPANISH_FIELD_PREFIX)
    ? `${getLabel(field.slice(SPANISH_FIELD_PREFIX.length))} in Spanish`
    : getLabel(field);
}

function formatValue(field, value, formatTimestamp) {
  if (value === null) {
    return null;
  }
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(field, item, formatTimestamp)).join(', ');
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  const format = field.endsWith('At') ? formatTimestamp : (FORMATTERS_BY_FIELD[field] ?? String);
  return format(value);
}

/** Returns the words that follow a staff user's name for `action`, such as "contact.update". */
export function describeAuditAction(action) {
  const [subject, operation] = action.split('.');
  if (subject in RECORD_NOUNS && operation in RECORD_VERBS) {
    return `${RECORD_VERBS[operation]} ${RECORD_NOUNS[subject]}`;
  }
  return PHRASES_BY_ACTION[action] ?? 'made a change';
}

export function listAuditActions() {
  const recordActions = Object.keys(RECORD_NOUNS).flatMap((subject) =>
    Object.keys(RECORD_VERBS).map((operation) => `${subject}.${operation}`)
  );
  return [...Object.keys(PHRASES_BY_ACTION), ...recordActions];
}

/** Returns the texts of an audit `entry`. A change's `from` or `to` is null for an empty value. */
export function describeAuditEntry(entry, formatTimestamp) {
  const recordType = RECORD_TYPES_BY_SUBJECT[entry.action.split('.')[0]];
  const reference = recordType && entry.subjectId && formatReference(recordType, entry.subjectId);
  return {
    actor: entry.staffName ?? ACTORS_BY_ACTION[entry.action] ?? 'The server’s operator',
    action: describeAuditAction(entry.action),
    subject: [reference, entry.summary].filter(Boolean).join(': '),
    changes: entry.changes.map(({ field, from, to }) => ({
      label: getFieldLabel(field),
      from: formatValue(field, from, formatTimestamp),
      to: formatValue(field, to, formatTimestamp),
    })),
  };
}
