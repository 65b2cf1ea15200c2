import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  createCancel,
  createMessage,
  createNamedValues,
  createSender,
  createUpdate,
  NORTH_CIRCLE,
  PAST_TIME,
  sendDraft,
  SOUTH_CIRCLE,
} from './capMessages.js';
import { expectFields } from '../../support/assertions.js';
import { postFollowUp } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

/** Receives a message with `info` and sends its draft with the dispatcher's `changes`. */
async function broadcastMessage(sender, { info, changes } = {}) {
  const message = createMessage({ info });
  const [draft] = await sender.createDrafts(message);
  const { body: alert } = await sendDraft(server.dispatcher, draft, changes);
  return { ...message, alertId: alert.id };
}

function listTargets(drafts) {
  return drafts.map(({ parentAlertId, campusIds }) => [parentAlertId, ...campusIds]);
}

function createVtecInfo(action) {
  const VTEC = `/O.${action}.KXYZ.FA.W.0007.000000T0000Z-260301T2300Z/`;
  return { parameter: createNamedValues({ VTEC }) };
}

const FOLLOW_UPS = [
  ['an Update', createUpdate, {}, 'update'],
  ['an Update without info', createUpdate, { infos: [] }, 'update'],
  ['an expired Update', createUpdate, { info: { expires: PAST_TIME } }, 'update'],
  ['an all-clear', createUpdate, { info: { responseType: 'AllClear' } }, 'allClear'],
  ['a warning that is running out', createUpdate, { info: createVtecInfo('EXP') }, 'allClear'],
  ['a weather cancellation', createUpdate, { info: createVtecInfo('CAN') }, 'allClear'],
  ['an Update with the urgency Past', createUpdate, { info: { urgency: 'Past' } }, 'allClear'],
  ['a Cancel with the urgency Past', createCancel, { infos: [{ urgency: 'Past' }] }, 'allClear'],
  ['the Cancel of an upgraded watch', createCancel, { infos: [createVtecInfo('UPG')] }, 'update'],
  [
    'a revised earthquake report',
    createUpdate,
    { info: { event: 'Earthquake', urgency: 'Past' } },
    'update',
  ],
  ['a Cancel without info', createCancel, {}, 'cancel'],
];

for (const [description, createFollowUp, fields, expectedKind] of FOLLOW_UPS) {
  test(`${description} can be sent as the alert's ${expectedKind}`, async () => {
    const sender = await createSender(server);
    const original = await broadcastMessage(sender);
    const [draft] = await sender.createDrafts(createFollowUp(original, fields));

    const { body: alert } = await sendDraft(server.dispatcher, draft);

    assert.deepEqual([alert.parentId, alert.kind], [original.alertId, expectedKind]);
  });
}

test('an Update for another area is ignored', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender);
  const update = createUpdate(original, { info: { area: '<circle>34,-118 0</circle>' } });

  assert.equal((await sender.postMessage(update)).reason, 'out_of_area');
});

test('a warning that is running out does not alarm without its original', async () => {
  const sender = await createSender(server);
  const update = createUpdate(createMessage(), { info: createVtecInfo('EXP') });

  const [draft] = await sender.createDrafts(update);

  expectFields(draft, { kind: 'allClear', isAlarming: false });
});

test("a closing draft drops the warning's repeated title and instruction", async () => {
  const sender = await createSender(server);
  const instruction = 'Move uphill now.';
  const original = await broadcastMessage(sender, { info: { instruction } });
  const info = { ...createVtecInfo('EXP'), description: 'The water has receded.', instruction };

  const [draft] = await sender.createDrafts(createUpdate(original, { info }));

  expectFields(draft, { title: 'Ended: Flooding on Alder Creek', body: 'The water has receded.' });
});

test('an Alert with the parameter expiredReferences follows up the alert', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender);
  const parameter = createNamedValues({ expiredReferences: original.reference });

  const drafts = await sender.createDrafts(createMessage({ info: { parameter } }));

  assert.deepEqual(listTargets(drafts), [[original.alertId, 'north']]);
});

test('a Cancel that references only an unsent Update still finds the alert', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender);
  const update = createUpdate(original);

  const drafts = await sender.createDrafts(update, createCancel(update));

  assert.deepEqual(listTargets(drafts), [[original.alertId, 'north']]);
});

test('a Cancel of two sent messages gives a follow-up for each', async () => {
  const sender = await createSender(server);
  const [first, second] = [await broadcastMessage(sender), await broadcastMessage(sender)];

  const drafts = await sender.createDrafts(
    createCancel({ reference: `${first.reference}\n ${second.reference}` })
  );

  assert.deepEqual(
    new Set(drafts.map((draft) => draft.parentAlertId)),
    new Set([first.alertId, second.alertId])
  );
});

test('an Update that reaches another campus also gives a new alert for that campus', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender);

  const drafts = await sender.createDrafts(
    createUpdate(original, { info: { area: NORTH_CIRCLE + SOUTH_CIRCLE } })
  );

  assert.deepEqual(listTargets(drafts), [
    [original.alertId, 'north'],
    [null, 'south'],
  ]);
});

test('an Update that raises the severity gives a new alert', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender, { info: { severity: 'Moderate' } });

  const drafts = await sender.createDrafts(
    createUpdate(original, { info: { severity: 'Extreme' } })
  );

  assert.deepEqual(listTargets(drafts), [[null, 'north']]);
});

test('an Update follows an alert whose severity the dispatcher lowered', async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender, { changes: { severity: 'warning' } });

  const drafts = await sender.createDrafts(createUpdate(original));

  assert.deepEqual(listTargets(drafts), [[original.alertId, 'north']]);
});

test("an Update after the dispatcher's all-clear gives a new alert", async () => {
  const sender = await createSender(server);
  const original = await broadcastMessage(sender);
  await postFollowUp(server.dispatcher, original.alertId, { kind: 'allClear' });

  const drafts = await sender.createDrafts(createUpdate(original));

  assert.deepEqual(listTargets(drafts), [[null, 'north']]);
});
