import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMessage, createSender, NORTH_CIRCLE, PAST_TIME } from './capMessages.js';
import { startTestServer } from '../../support/server.js';
import { createMutationArbitrary } from '../mapImports/mutations.js';

const server = await startTestServer();
after(() => server.stop());

for (const version of ['1.1', '1.2']) {
  test(`a CAP ${version} message becomes a draft and is not broadcast`, async () => {
    const sender = await createSender(server);

    const result = await sender.postMessage(createMessage({ version }));

    assert.deepEqual(result, { outcome: 'draft', campusIds: ['north'] });
    assert.deepEqual((await server.visitor.get('/alerts')).body, []);
  });
}

const IGNORED_MESSAGES = [
  ['the status Test', { status: 'Test' }, 'test'],
  ['the status Exercise', { status: 'Exercise' }, 'test'],
  ['a Required Monthly Test marked Actual', { info: { event: 'Required Monthly Test' } }, 'test'],
  [
    'a test event code',
    { info: { eventCode: '<valueName>SAME</valueName><value>RWT</value>' } },
    'test',
  ],
  ['a restricted scope', { scope: 'Restricted' }, 'not_public'],
  ['the type Ack', { msgType: 'Ack' }, 'not_an_alert'],
  ['no info', { infos: [] }, 'not_an_alert'],
  ['a past expiry', { info: { expires: PAST_TIME } }, 'expired'],
  ['a distant area', { info: { area: '<circle>34,-118 5</circle>' } }, 'out_of_area'],
  ['no area and no default campus', { info: { area: undefined } }, 'no_area'],
];

for (const [description, fields, reason] of IGNORED_MESSAGES) {
  test(`a message with ${description} is ignored as ${reason}`, async () => {
    const sender = await createSender(server);

    const result = await sender.postMessage(createMessage(fields));

    assert.deepEqual(result, { outcome: 'ignored', reason, campusIds: [] });
    assert.deepEqual(await sender.listDrafts(), []);
  });
}

test('a real event with "test" in its name is not ignored', async () => {
  const sender = await createSender(server);

  const result = await sender.postMessage(createMessage({ info: { event: 'Test Center Fire' } }));

  assert.equal(result.outcome, 'draft');
});

test('of two simultaneous copies of a message, one is a duplicate', async () => {
  const sender = await createSender(server);
  const message = createMessage();

  const results = await Promise.all([sender.postMessage(message), sender.postMessage(message)]);

  assert.deepEqual(results.map(({ reason }) => reason).sort(), ['duplicate', undefined]);
});

const { xml: VALID_XML } = createMessage();

const REFUSED_DOCUMENTS = [
  ['a DOCTYPE', `<!DOCTYPE alert [<!ENTITY a "b">]>${VALID_XML}`, /DOCTYPE/],
  ['a missing end tag', VALID_XML.replace('</alert>', ''), /Unreadable XML/],
  ['an unknown entity', createMessage({ note: '&nope;' }).xml, /Unreadable XML/],
  ['no content', '', /Unreadable XML/],
  ['an unknown encoding', `<?xml version="1.0" encoding="x-none"?>${VALID_XML}`, /x-none/],
  ['another CAP version', createMessage({ version: '1.0' }).xml, /namespace/],
  ['no identifier', createMessage({ identifier: undefined }).xml, /<identifier>/],
  ['a time without an offset', createMessage({ sent: '2026-03-01T12:00:00' }).xml, /<sent>/],
  ['1,001 infos', createMessage({ infos: Array(1001).fill({}) }).xml, /<info>/],
  ['an unknown status', createMessage({ status: 'Real' }).xml, /<status>/],
];

for (const [description, xml, expectedCause] of REFUSED_DOCUMENTS) {
  test(`a document with ${description} is refused with its cause`, async () => {
    const { status, body } = await (await createSender(server)).postXml(xml);

    assert.deepEqual([status, body.code], [400, 'invalid_cap']);
    assert.match(body.message, expectedCause);
  });
}

test('a 2 MB document with 25,000 geocodes is read', async () => {
  const geocode = '<geocode><valueName>SAME</valueName><value>048999</value></geocode>'.padEnd(80);
  const message = createMessage({ info: { area: NORTH_CIRCLE + geocode.repeat(25_000) } });

  assert.equal((await (await createSender(server)).postMessage(message)).outcome, 'draft');
});

test('a document over 5 MB is a 413', async () => {
  const sender = await createSender(server);

  assert.equal((await sender.postXml(VALID_XML.padEnd(5 * 1024 * 1024 + 1))).status, 413);
});

test('a JSON body is a 415', async () => {
  const sender = await createSender(server);

  assert.equal((await sender.postXml('{}', 'application/json')).status, 415);
});

test('a damaged document has an outcome or is refused, and is never a 500', async () => {
  const sender = await createSender(server);
  const { xml } = createMessage({ identifier: 'ID' });

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(xml), fc.uuid(), async (damagedXml, identifier) => {
      const { status } = await sender.postXml(damagedXml.replace('ID', identifier));

      assert.ok([200, 400].includes(status), `status ${status}`);
    }),
    { seed: 20_270_107 }
  );
});
