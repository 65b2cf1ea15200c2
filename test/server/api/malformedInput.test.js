import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createOwner, createValidBody, listRoutes } from './support.js';
import { FRAME_HANDLERS } from '../../../server/src/sockets.js';
import { expectError, expectProperty } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postTip } from '../../support/records.js';

const server = await startFileServer();

const JSON_HEADERS = { 'content-type': 'application/json' };
const NESTING_DEPTH = 5000;

const malformedTexts = fc.constantFrom(
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%',
  '__proto__',
  'a'.repeat(3000),
  '1e999',
  '-1',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '8999-12-31T00:00:00Z',
  '9999-12-31'
);

// JSON source text, so that it can hold values that JSON.stringify cannot produce.
const malformedValues = fc.oneof(
  malformedTexts.map((text) => JSON.stringify(text)),
  malformedTexts.map((text) => JSON.stringify([text])),
  fc.constantFrom(
    '1e999',
    '1e308',
    '-1e308',
    '5e-324',
    'null',
    `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`
  ),
  fc.json({ maxDepth: 2 })
);

const OTHER_FIELDS =
  'email expected password totpCode token code pushToken extraCampusIds quietForMs alertIds contactIds helpRequestIds translations requestedAt placeName previousDueAt room conversationId messageId'.split(
    ' '
  );
const QUERY_FIELDS =
  'campus limit before beforeId since search caseNumber isHeld status from to moveTo'.split(' ');

// Routes use these names for different enumerations.
const enumFields = fc.record({
  kind: fc.constantFrom('silent', 'update', 'police', 'alert'),
  type: fc.constantFrom('aed', 'imOk'),
  role: fc.constantFrom('student', 'dispatcher'),
});

/** Generates the JSON text of a valid body with one field replaced. */
function createMutatedBodies(extraFields) {
  const fieldNames = fc.constantFrom(...Object.keys(createValidBody()), ...OTHER_FIELDS);
  return fc.tuple(enumFields, fieldNames, malformedValues).map(([enums, fieldName, value]) => {
    const validText = JSON.stringify({ ...createValidBody(), ...enums, ...extraFields });
    return `${validText.slice(0, -1)},"${fieldName}":${value}}`;
  });
}

function expectHandled({ status, body }) {
  assert.ok(status < 500, `Status ${status}: ${JSON.stringify(body)}`);
}

const inputRoutes = listRoutes(server).filter(({ name }) => name !== 'DELETE /staff/session');

for (const { method, url, name } of inputRoutes) {
  test(`${name} answers malformed input without a server error`, async () => {
    const { device, fillPath } = await createOwner(server);
    const client = url.startsWith('/staff') ? server.admin : device;
    const paths = fc.oneof(
      { weight: 5, arbitrary: fc.constant(fillPath(url)) },
      fc
        .constantFrom('%00', '%ED%A0%80', '1e999', '..%2F')
        .map((text) => url.replace(/:\w+|\*/g, text))
    );
    const queries = fc.dictionary(fc.constantFrom(...QUERY_FIELDS), malformedTexts, { maxKeys: 2 });
    const bodies =
      method === 'GET'
        ? fc.constant(undefined)
        : fc.oneof({ weight: 9, arbitrary: createMutatedBodies() }, malformedValues);

    const property = fc.asyncProperty(paths, queries, bodies, async (path, query, body) =>
      expectHandled(
        await client.sendRequest(
          method,
          `${path}?${new URLSearchParams(query)}`,
          body,
          JSON_HEADERS
        )
      )
    );

    await expectProperty(property, 50);
  });
}

test('malformed frames get no internal error', async () => {
  const { device, frameIds } = await createOwner(server);
  const client = await device.openSocket();
  const frames = fc.oneof(
    malformedValues,
    fc.uint8Array(),
    fc
      .tuple(fc.constantFrom(...Object.keys(FRAME_HANDLERS)), createMutatedBodies(frameIds))
      .map(([type, data]) => `{"type":"${type}","data":${data}}`)
  );
  const lastId = randomUUID();

  expectProperty(
    fc.property(frames, (frame) => client.socket.send(frame)),
    500
  );
  client.sendFrame('message:send', { id: lastId });
  await client.waitForFrame('error', ({ id }) => id === lastId);

  assert.deepEqual(
    client.listFrameData('error').filter(({ code }) => code === 'internal_error'),
    []
  );
});

test('malformed tip fields and photos get no server error', async () => {
  const fields = fc.dictionary(
    fc.constantFrom('id', 'campusId', 'description', 'lat', 'lng', 'writtenAt', 'sentAt'),
    malformedTexts,
    { maxKeys: 2 }
  );
  const jpegSignature = [0xff, 0xd8, 0xff, 0xe0];
  const photos = fc.option(
    fc.uint8Array().map((bytes) => Buffer.from([...jpegSignature, ...bytes])),
    { freq: 2 }
  );

  await expectProperty(
    fc.asyncProperty(fields, photos, async (overrides, photo) =>
      expectHandled(await postTip(server.visitor, { anonymous: true, photo, ...overrides }))
    )
  );
});

test('a truncated multipart body is a 400', async () => {
  const body = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';

  const response = await server.visitor.post('/tips', body, {
    'content-type': 'multipart/form-data; boundary=x',
  });

  expectError(response, 400, 'invalid_request');
});
