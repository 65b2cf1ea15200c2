import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMessage, createSender } from './capMessages.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

async function createDraft(...infos) {
  const sender = await createSender(server);
  const [draft] = await sender.createDrafts(createMessage({ infos }));
  return draft;
}

const SEVERITIES = [
  ['Extreme', 'emergency', true],
  ['Severe', 'emergency', true],
  ['Moderate', 'warning', false],
  ['Unknown', 'warning', false],
  ['', 'warning', false],
  ['Minor', 'info', false],
];

for (const [capSeverity, severity, isAlarming] of SEVERITIES) {
  test(`severity "${capSeverity}" is ${severity}, ${isAlarming ? 'with' : 'without'} an alarm`, async () => {
    const draft = await createDraft({ severity: capSeverity });

    assert.deepEqual([draft.severity, draft.isAlarming], [severity, isAlarming]);
  });
}

test('the title is the event when there is no headline', async () => {
  assert.equal((await createDraft({ headline: undefined })).title, 'Flood Warning');
});

test('a long headline is cut to 100 characters', async () => {
  assert.equal((await createDraft({ headline: '🌊'.repeat(150) })).title, `${'🌊'.repeat(99)}…`);
});

test('the body is the description and the instruction', async () => {
  const { body } = await createDraft({ instruction: 'Move uphill.' });

  assert.equal(body, 'The creek is over its banks.\n\nMove uphill.');
});

test('the body is the headline when there is no other text', async () => {
  assert.equal((await createDraft({ description: undefined })).body, 'Flooding on Alder Creek');
});

test('a long description is cut so that the instruction fits', async () => {
  const { body } = await createDraft({
    description: 'x'.repeat(3000),
    instruction: 'Move uphill.',
  });

  assert.equal(body, `${'x'.repeat(1985)}…\n\nMove uphill.`);
});

test('the full text is not cut', async () => {
  const description = 'x'.repeat(3000);

  assert.ok((await createDraft({ description })).fullText.includes(description));
});

test('English is the text and Spanish its translation, in any order', async () => {
  const { title, translations } = await createDraft(
    { language: 'fr-CA', headline: 'Inondation' },
    { language: 'es-419', headline: 'Inundación' },
    { language: 'en-CA', headline: 'Flood' }
  );

  assert.deepEqual([title, translations.es.title], ['Flood', 'Inundación']);
});

test('a message without English keeps its own language', async () => {
  assert.equal((await createDraft({ language: 'es', headline: 'Inundación' })).title, 'Inundación');
});

test('the text comes from the most severe info that covers a campus', async () => {
  const { title } = await createDraft(
    { headline: 'Elsewhere', severity: 'Extreme', area: '<circle>34,-118 5</circle>' },
    { headline: 'Advisory', severity: 'Minor' },
    { headline: 'Watch', severity: 'Moderate' }
  );

  assert.equal(title, 'Watch');
});

const ENCODING_DECLARATIONS = [
  ['XML declaration', '<?xml version="1.0" encoding="ISO-8859-1"?>', 'application/cap+xml'],
  ['Content-Type', '', 'text/xml; charset=ISO-8859-1'],
];

for (const [source, prolog, contentType] of ENCODING_DECLARATIONS) {
  test(`the encoding in the ${source} is honored`, async () => {
    const sender = await createSender(server);
    const { xml } = createMessage({ info: { headline: 'Cañón Road closed' } });

    await sender.postXml(Buffer.from(prolog + xml, 'latin1'), contentType);

    assert.equal((await sender.listDrafts())[0].title, 'Cañón Road closed');
  });
}

test('elements with a namespace prefix are read', async () => {
  const sender = await createSender(server);
  const xml = createMessage()
    .xml.replace(/<(\/?)/g, '<$1cap:')
    .replace('xmlns', 'xmlns:cap');

  const [draft] = await sender.createDrafts({ xml });

  assert.equal(draft.title, 'Flooding on Alder Creek');
});
