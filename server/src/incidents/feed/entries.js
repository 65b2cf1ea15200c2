// Words the rows of each source in queries.js as feed entries.
import { listHelpTimelineEntries } from '@quadlight/common/helpTimeline.js';
import { formatReference, TIP_CATEGORY_LABELS } from '@quadlight/common/records.js';
import { formatCount } from '@quadlight/common/text.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';

import { loadDistrict } from '../../directory/district/service.js';
import { loadAreaLocator } from '../areas/locator.js';

const EMPTY_ENTRY = {
  body: '',
  reference: null,
  areaId: null,
  areaName: null,
  room: null,
  helpRequestId: null,
  conversationId: null,
  canReply: false,
  memberLanguage: null,
  isHurt: false,
  isTimeCoarse: false,
};

const ALERT_TITLES = {
  alert: 'Alert sent',
  update: 'Update sent',
  allClear: 'All clear sent',
  cancel: 'Sent in error',
};

const LOG_TITLES = {
  note: () => 'Log',
  message: (count) => `Message to ${formatCount(count, 'phone')}`,
  roomReached: () => 'Room reached',
  roomNotReached: () => 'Room not reached after all',
  acknowledge: (count) => `Acknowledged ${formatCount(count, 'request')}`,
  resolve: (count) => `Resolved ${formatCount(count, 'request')}`,
};

function describePosition(position, { locator }) {
  const { id, buildingId, name } = locator.locatePosition(position);
  const isNear = buildingId && !locator.isInsideBuilding(position);
  return { areaId: id, areaName: name, place: isNear ? `Near ${name}` : name };
}

function describeRequest(row, tools) {
  const { helpRequestId, conversationId, isHurt, canReply, memberLanguage } = row;
  const reference = formatReference('helpRequest', helpRequestId);
  return {
    ...describePosition(row, tools),
    helpRequestId,
    conversationId,
    room: tools.locator.describeRequestRoom(row),
    isHurt,
    canReply,
    memberLanguage,
    reference,
  };
}

function describeEvent(row, tools) {
  const { requestedAt, ...details } = row.details;
  const isDelayed = requestedAt && getElapsedMs(requestedAt, row.createdAt) > MINUTE_MS;
  const event = { type: row.type, details: isDelayed ? row.details : details };
  const [{ title, text }] = listHelpTimelineEntries(
    { timeline: [event], messages: [] },
    tools.formatTime
  );
  const type = details.responderLabel ? 'responder' : 'helpRequest';
  return { ...describeRequest(row, tools), type, eventType: row.type, title, body: text };
}

function describeHelpMessage(row, tools) {
  const kind =
    row.sender === 'user'
      ? { type: 'helpMessage', title: 'Text' }
      : { type: 'reply', title: 'Reply' };
  return { ...describeRequest(row, tools), ...kind, body: row.body };
}

function describeChatMessage(
  { conversationId, sender, body, areaId, room, memberLanguage },
  { locator }
) {
  const kind =
    sender === 'user' ? { type: 'chatMessage', title: 'Chat' } : { type: 'reply', title: 'Reply' };
  const area = locator.getArea(areaId);
  const reference = formatReference('chat', conversationId);
  return {
    ...kind,
    body,
    areaId: area.id,
    areaName: area.name,
    room,
    conversationId,
    canReply: true,
    memberLanguage,
    reference,
  };
}

function describeTip(tip, tools) {
  const labels = [TIP_CATEGORY_LABELS[tip.category], tip.hasPhoto && 'with a photo'].filter(
    Boolean
  );
  return {
    ...describePosition(tip, tools),
    type: 'tip',
    title: `${tip.anonymous ? 'Anonymous tip' : 'Tip'}: ${labels.join(', ')}`,
    body: tip.description,
    reference: tip.refCode,
    isTimeCoarse: tip.anonymous,
  };
}

function describeAlert({ kind, title, body, areaId, areaName }) {
  return { type: 'alert', title: ALERT_TITLES[kind], body: `${title}\n${body}`, areaId, areaName };
}

function describeRollCall({ targetCount }) {
  return {
    type: 'rollCall',
    title: 'Roll call',
    body: `Asked ${formatCount(targetCount, 'phone')} “Are you safe?”`,
  };
}

function describeLogEntry({
  type,
  body,
  subjectCount,
  areaId = null,
  areaName = null,
  room = null,
}) {
  return { type: 'log', title: LOG_TITLES[type](subjectCount), body, areaId, areaName, room };
}

const DESCRIBERS_BY_SOURCE = {
  events: describeEvent,
  liveEvents: describeEvent,
  helpMessages: describeHelpMessage,
  chatMessages: describeChatMessage,
  groupMessages: describeLogEntry,
  tips: describeTip,
  pinnedTips: describeTip,
  unpinnedTips: describeTip,
  alerts: describeAlert,
  rollCalls: describeRollCall,
  logEntries: describeLogEntry,
};

/** Each of `rows` has the name of its `source`. */
export async function createEntries(context, rows) {
  const { timeZone } = await loadDistrict(context);
  const timeFormat = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone,
  });
  const tools = {
    locator: await loadAreaLocator(context),
    formatTime: (time) => timeFormat.format(new Date(time)),
  };
  return rows.map((row) => {
    const { source, id, createdAt, staffName = null, isUnread = false, isPinned = false } = row;
    const fields = { ...EMPTY_ENTRY, ...DESCRIBERS_BY_SOURCE[source](row, tools) };
    return { id, createdAt, staffName, isUnread, isPinned, place: fields.areaName, ...fields };
  });
}
