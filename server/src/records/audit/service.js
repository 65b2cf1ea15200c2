import { describeAuditEntry } from '@quadlight/common/auditLabels.js';

import { listChanges } from './changes.js';
import { insertAuditEntry } from './queries.js';

// The fields whose values an entry stores. The log is kept for seven years and every admin reads
// it, so never list a secret, an address that can hold one, or text that a member wrote.
const AUDITED_FIELDS = {
  alertTemplate: [
    'name',
    'kind',
    'severity',
    'cleryCategory',
    'title',
    'body',
    'translations.es.title',
    'translations.es.body',
  ],
  campus: ['name', 'lat', 'lng', 'zoom', 'mailingLists', 'geocodes', 'escortHours'],
  contact: [
    'name',
    'phone',
    'kind',
    'description',
    'translations.es.name',
    'translations.es.description',
  ],
  district: [
    'name',
    'timeZone',
    'officeHours',
    'closedDates',
    'publicEmergencyNumber',
    'dutyMailbox',
    'alarmWords',
    'appStoreUrl',
    'playStoreUrl',
    'tipRetentionMonths',
    'chatRetentionMonths',
    'helpRequestRetentionMonths',
  ],
  dutyDevice: ['label'],
  guide: [
    'title',
    'isPublished',
    'bodyMarkdown',
    'translations.es.title',
    'translations.es.bodyMarkdown',
  ],
  integration: ['name', 'defaultCampusIds', 'feedHost', 'webhookHost', 'includesDrills'],
  mapPoint: ['name', 'type', 'lat', 'lng', 'notes'],
  presetReply: ['body', 'translations.es.body'],
  staffUser: ['name', 'email', 'role', 'isDisabled'],
  testDevice: ['label'],
};

function getSearchText(entry) {
  const { subject, changes } = describeAuditEntry(entry, String);
  return [subject, ...changes.flatMap(Object.values)].join(' ');
}

/**
 * Records a staff action. `staffUser` is null for the command line. `fields` is
 * `{action, subjectId?, summary?, campusIds?, changes?}`, with `changes` from listChanges.
 */
export function recordAuditEntry(client, staffUser, fields) {
  const entry = { ...fields, staffUserId: staffUser?.id, changes: fields.changes ?? [] };
  return insertAuditEntry(client, { ...entry, searchText: getSearchText(entry) });
}

/**
 * Records an `action` such as "guide.update", with the AUDITED_FIELDS of its subject that changed.
 * An update needs `previousRecord`.
 */
export function auditRecordChange(client, staffUser, action, record, previousRecord = record) {
  const [subject, operation] = action.split('.');
  const campusIds = subject === 'campus' ? [record.id] : [record.campusId, previousRecord.campusId];
  return recordAuditEntry(client, staffUser, {
    action,
    subjectId: record.id,
    summary: record.email ?? record.name ?? record.title ?? record.label,
    campusIds,
    changes: listChanges(
      operation === 'create' ? null : previousRecord,
      operation === 'delete' ? null : record,
      AUDITED_FIELDS[subject] ?? []
    ),
  });
}
