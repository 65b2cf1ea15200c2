import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectError } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postTemplate } from '../../support/records.js';

const { dispatcher } = await startFileServer();

for (const placeholder of ['{{building}', '{building}}', '{building}', '{{{building}}}', '{{ }}']) {
  test(`the placeholder ${placeholder} is refused`, async () => {
    const response = await postTemplate(dispatcher, { body: `Leave ${placeholder} now.` });

    expectError(response, 400, 'malformed_placeholder');
  });
}

test('a new template cannot have the name of another, in any case', async () => {
  expectError(await postTemplate(dispatcher, { name: 'lockdown' }), 409, 'already_exists');
});

test('a template cannot be renamed to the name of another', async () => {
  const { body: template } = await postTemplate(dispatcher, { name: 'Flood' });

  const response = await dispatcher.patch(`/staff/alert-templates/${template.id}`, {
    name: 'Lockdown',
  });

  expectError(response, 409, 'already_exists');
});

test('a repeated request is not taken for a duplicate name', async () => {
  const fields = { id: randomUUID(), name: 'Smoke' };
  await postTemplate(dispatcher, fields);

  assert.equal((await postTemplate(dispatcher, fields)).status, 200);
});

test('a template cannot name an unknown guide', async () => {
  expectError(await postTemplate(dispatcher, { guideId: randomUUID() }), 400, 'unknown_guide');
});
