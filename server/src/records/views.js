// Gives every type of record one shape, for the Records page, its printout and its export.
import {
  ANSWER_LABELS,
  HELP_REQUEST_KIND_LABELS,
  listHelpTimelineEntries,
  OUTCOME_LABELS,
  toMessageEntry,
} from '@quadlight/common/helpTimeline.js';
import {
  formatReference,
  TIP_CATEGORY_LABELS,
  TIP_STATUS_LABELS,
} from '@quadlight/common/records.js';
import { describeRoom, findRoomBuildingName } from '@quadlight/common/rooms.js';
import { formatCount } from '@quadlight/common/text.js';
import { listWalkTimelineEntries, WALK_FLAG_LABELS } from '@quadlight/common/walkTimeline.js';

import { listRecordRows } from './queries.js';
import { loadCampuses } from '../directory/campuses/service.js';
import { loadDistrict } from '../directory/district/service.js';
import { describeRequestPlace } from '../helpRequests/closingPlaces/service.js';
import { loadProximity } from '../maps/points/service.js';

const STATE_LABELS = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  cancelled: 'Cancelled',
  resolved: 'Resolved',
  closed: 'Closed',
};

function formatPosition({ lat, lng }) {
  return lat === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function toNoteEntry({ id, staffName, note, createdAt }) {
  return { id, time: createdAt, title: `Note by ${staffName}`, text: note };
}

async function describeHelpRequest(helpRequest, { context, formatTimestamp }) {
  const answers = Object.keys(ANSWER_LABELS).filter((name) => helpRequest[name]);
  const proximity = await loadProximity(context, helpRequest);
  return {
    title: (await describeRequestPlace(context, helpRequest)) || 'No location',
    status: STATE_LABELS[helpRequest.state],
    text: helpRequest.note,
    facts: {
      Name: helpRequest.name,
      'Callback number': helpRequest.callbackPhone,
      'Floor or room': describeRoom(helpRequest.room, findRoomBuildingName(helpRequest, proximity)),
      'Access needs': helpRequest.accessNeeds,
      Answers: answers.map((name) => ANSWER_LABELS[name]).join(', '),
      Request: HELP_REQUEST_KIND_LABELS[helpRequest.kind],
      Outcome: OUTCOME_LABELS[helpRequest.outcome],
      Coordinates: formatPosition(helpRequest),
    },
    entries: listHelpTimelineEntries(helpRequest, formatTimestamp),
  };
}

function describeTip(tip) {
  return {
    title: TIP_CATEGORY_LABELS[tip.category],
    status: TIP_STATUS_LABELS[tip.status],
    text: tip.description,
    facts: {
      Anonymous: tip.anonymous ? 'Yes, so its time is rounded' : 'No',
      Photo: tip.hasPhoto ? 'Yes' : 'No',
      Coordinates: formatPosition(tip),
    },
    isTimeRounded: tip.anonymous,
    photoUrl: tip.hasPhoto ? `/staff/tips/${tip.id}/photo` : null,
    entries: tip.notes.map(toNoteEntry),
  };
}

function describeDeletedTip({ notes }) {
  return { title: 'Deleted by its sender', status: 'Deleted', entries: notes.map(toNoteEntry) };
}

function describeChat({ status, messages }) {
  return {
    title: messages.length > 0 ? formatCount(messages.length, 'message') : 'Messages expired',
    status: STATE_LABELS[status],
    entries: messages.map(toMessageEntry),
  };
}

/** A walk's names, contact and route are for staff only while it is flagged, so they are omitted. */
function describeWalk({ flaggedAt, startedAt, endedAt, timeline }, { formatTimestamp }) {
  const flags = new Set(timeline.flatMap((event) => event.details.flags ?? []));
  return {
    title: Array.from(flags, (flag) => WALK_FLAG_LABELS[flag]).join(', ') || 'Friend Walk',
    status: flaggedAt ? 'Flagged again' : 'Closed',
    facts: {
      Started: startedAt && formatTimestamp(startedAt),
      Ended: endedAt && formatTimestamp(endedAt),
    },
    entries: listWalkTimelineEntries(timeline),
  };
}

const DESCRIBERS_BY_TYPE = {
  helpRequest: describeHelpRequest,
  tip: describeTip,
  deletedTip: describeDeletedTip,
  chat: describeChat,
  walk: describeWalk,
};

export function getReference({ type, id, refCode }) {
  return refCode ?? formatReference(type, id);
}

async function toRecordView(key, row, options) {
  const { facts = {}, ...content } = await DESCRIBERS_BY_TYPE[key.type](row, options);
  return {
    id: key.id,
    type: key.type,
    reference: getReference(key),
    occurredAt: key.occurredAt,
    campusId: key.campusId,
    campusName: options.campuses.find(({ id }) => id === key.campusId)?.name ?? null,
    caseNumber: row.caseNumber ?? '',
    hold: row.hold,
    heldIncidentId: row.heldIncidentId,
    text: null,
    photoUrl: null,
    isTimeRounded: false,
    ...content,
    facts: Object.fromEntries(Object.entries(facts).filter(([, value]) => value)),
  };
}

/** Resolves to the records of `keys`, in their order, without any that was deleted meanwhile. */
export async function loadRecordViews(context, keys) {
  const [{ timeZone }, campuses] = await Promise.all([
    loadDistrict(context),
    loadCampuses(context),
  ]);
  const format = new Intl.DateTimeFormat('en', {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone,
  });
  const options = { context, campuses, formatTimestamp: (time) => format.format(new Date(time)) };

  const rowsByKey = new Map();
  for (const type of new Set(keys.map((key) => key.type))) {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    const rows = await listRecordRows(context.pool, type, ids);
    rows.forEach((row) => rowsByKey.set(`${type} ${row.id}`, row));
  }
  const views = keys.map((key) => {
    const row = rowsByKey.get(`${key.type} ${key.id}`);
    return row && toRecordView(key, row, options);
  });
  return Promise.all(views.filter(Boolean));
}
