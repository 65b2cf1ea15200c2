import { isClosingKind } from '@quadlight/common/alerts.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createCancel,
  createMessage,
  createSender,
  createUpdate,
  NORTH_CIRCLE,
  sendDraft,
} from './capMessages.js';
import { expectFields, expectProperty } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';

const COUNTY_CODES = { central: '006911', north: '006913', south: '006915' };
const CAMPUS_IDS = Object.keys(COUNTY_CODES);

const server = await startFileServer();
for (const [campusId, value] of Object.entries(COUNTY_CODES)) {
  const geocodes = [{ valueName: 'SAME', value }];
  await server.admin.patch(`/staff/campuses/${campusId}`, { geocodes });
}

/** Returns an area of the campuses' counties, and of one county that has no campus. */
function createArea(...campusIds) {
  return ['006999', ...campusIds.map((id) => COUNTY_CODES[id])]
    .map((code) => `<geocode><valueName>SAME</valueName><value>${code}</value></geocode>`)
    .join('');
}

function createContinuingInfo(...campusIds) {
  return { description: 'The water is still rising.', area: createArea(...campusIds) };
}

function createClearingInfo(...campusIds) {
  return { responseType: 'AllClear', description: 'It is dry.', area: createArea(...campusIds) };
}

const sent = '2026-03-01T12:10:00-08:00';
const WARNING = createMessage({ info: { area: createArea('north', 'south') } });
const NORTH_UPDATE = createUpdate(WARNING, { sent, info: createContinuingInfo('north') });
const NORTH_CANCEL = createCancel(WARNING, { sent, infos: [createClearingInfo('north')] });
const SOUTH_CANCEL = createCancel(WARNING, { sent, infos: [createClearingInfo('south')] });

/** Resolves to a sender whose WARNING a dispatcher has sent, with `changes`. */
async function broadcastWarning(changes) {
  const sender = await createSender(server);
  const [draft] = await sender.createDrafts(WARNING);
  await sendDraft(server.dispatcher, draft, changes);
  return sender;
}

function summarizeDrafts(drafts) {
  return drafts.map(({ kind, campusIds }) => `${kind} ${campusIds}`).sort();
}

const ORDERS = [
  ['before', [SOUTH_CANCEL, NORTH_UPDATE]],
  ['after', [NORTH_UPDATE, SOUTH_CANCEL]],
];

for (const [order, messages] of ORDERS) {
  test(`one county's Cancel ${order} another's Update clears only its own campus`, async () => {
    const drafts = await (await createSender(server)).createDrafts(WARNING, ...messages);

    assert.deepEqual(summarizeDrafts(drafts), ['allClear south', 'update north']);
  });

  test(`an alert to both counties gets an update that names them, with the Cancel ${order}`, async () => {
    const drafts = await (await broadcastWarning()).createDrafts(...messages);

    assert.deepEqual(summarizeDrafts(drafts), ['update north,south']);
    assert.equal(
      drafts[0].body,
      'Still in effect for North Campus. Ended for South Campus.\n\nThe water is still rising.'
    );
  });

  test(`an alert to the cancelled county gets the all-clear, with the Cancel ${order}`, async () => {
    const sender = await broadcastWarning({ campusIds: ['south'] });

    const drafts = await sender.createDrafts(...messages);

    assert.equal(drafts.find((draft) => draft.parentAlertId).kind, 'allClear');
  });
}

test('an update that only clears a campus does not alarm', async () => {
  const [draft] = await (await broadcastWarning()).createDrafts(SOUTH_CANCEL);

  expectFields(draft, { kind: 'update', isAlarming: false });
});

test('an alert gets the all-clear once its last campus is cleared', async () => {
  const drafts = await (await broadcastWarning()).createDrafts(SOUTH_CANCEL, NORTH_CANCEL);

  assert.deepEqual(summarizeDrafts(drafts), ['allClear north,south']);
});

test('a campus that the dispatcher added is not cleared by other counties', async () => {
  const sender = await broadcastWarning({ campusIds: CAMPUS_IDS });

  const [draft] = await sender.createDrafts(SOUTH_CANCEL, NORTH_CANCEL);

  assert.match(draft.body, /^Still in effect for Central Campus\./);
});

test('a Cancel without an area ends the alert for every campus', async () => {
  const sender = await broadcastWarning({ campusIds: CAMPUS_IDS });

  const drafts = await sender.createDrafts(NORTH_UPDATE, createCancel(WARNING, { sent }));

  assert.deepEqual(summarizeDrafts(drafts), ['cancel central,north,south']);
});

test("a Cancel for another county clears no campus inside the warning's polygon", async () => {
  const info = { ...createClearingInfo(), area: NORTH_CIRCLE + createArea() };

  const drafts = await (
    await broadcastWarning()
  ).createDrafts(createCancel(WARNING, { infos: [info] }));

  assert.deepEqual(drafts, []);
});

test('one message can continue a warning for one campus and end it for another', async () => {
  const infos = [createClearingInfo('south'), createContinuingInfo('north')];
  const sender = await createSender(server);

  const drafts = await sender.createDrafts(WARNING, createUpdate(WARNING, { infos }));

  assert.deepEqual(summarizeDrafts(drafts), ['allClear south', 'update north']);
});

test("a warning that arrives after one county's Cancel still warns the other", async () => {
  const drafts = await (await createSender(server)).createDrafts(SOUTH_CANCEL, WARNING);

  assert.deepEqual(summarizeDrafts(drafts), ['alert north', 'allClear south']);
});

test('an acknowledged warning does not alarm again when it loses a campus', async () => {
  const sender = await createSender(server);
  const [{ id }] = await sender.createDrafts(WARNING);
  await server.dispatcher.post(`/staff/cap-drafts/${id}/acknowledge`);

  const [draft] = await sender.createDrafts(SOUTH_CANCEL);

  expectFields(draft, { campusIds: ['north'], isAlarming: false });
});

test('a dismissed warning does not return when it loses a campus', async () => {
  const sender = await createSender(server);
  const [{ id }] = await sender.createDrafts(WARNING);
  await server.dispatcher.post(`/staff/cap-drafts/${id}/dismiss`);

  assert.deepEqual(summarizeDrafts(await sender.createDrafts(SOUTH_CANCEL)), ['allClear south']);
});

/** Each follow-up references the warning, or with `isChained` only the message before it. */
function createFollowUps(steps) {
  const messages = [WARNING];
  const sortedSteps = steps.toSorted((first, second) => first.minute - second.minute);
  for (const { isClosing, isChained, campusIds, minute } of sortedSteps) {
    const info = {
      responseType: isClosing ? 'AllClear' : 'Shelter',
      description: `${isClosing ? 'Dry' : 'Rising'} at minute ${minute}.`,
      area: campusIds ? createArea(...campusIds) : undefined,
    };
    const fields = { sent: `2026-03-01T12:${minute}:00-08:00`, info };
    messages.push(createUpdate(isChained ? messages.at(-1) : WARNING, fields));
  }
  return messages.slice(1);
}

async function listResultingDrafts(followUps, { isSent }) {
  const sender = await (isSent ? broadcastWarning() : createSender(server));
  const drafts = await sender.createDrafts(WARNING, ...followUps);
  return drafts
    .flatMap(({ campusIds, kind, title, body, isAlarming }) =>
      campusIds.map((campusId) =>
        [campusId, isClosingKind(kind), title, body, isAlarming].join(' | ')
      )
    )
    .sort();
}

test("the order in which follow-ups arrive changes no campus's draft", async () => {
  const steps = fc.record({
    isClosing: fc.boolean(),
    isChained: fc.boolean(),
    campusIds: fc.option(fc.subarray(CAMPUS_IDS)),
    minute: fc.integer({ min: 10, max: 12 }),
  });
  const orders = fc
    .array(steps, { minLength: 2, maxLength: 5 })
    .map(createFollowUps)
    .chain((messages) =>
      fc.tuple(fc.constant(messages), fc.shuffledSubarray(messages, { minLength: messages.length }))
    );

  await expectProperty(
    fc.asyncProperty(orders, fc.boolean(), async ([messages, shuffledMessages], isSent) => {
      assert.deepEqual(
        await listResultingDrafts(shuffledMessages, { isSent }),
        await listResultingDrafts(messages, { isSent })
      );
    }),
    30
  );
});
