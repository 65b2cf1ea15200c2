import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMessage, createNamedValues, createSender } from './capMessages.js';
import { expectFields } from '../../support/assertions.js';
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

test('the event replaces a headline that is too long', async () => {
  assert.equal((await createDraft({ headline: 'x'.repeat(101) })).title, 'Flood Warning');
});

test('the event replaces a headline that only says when it was issued', async () => {
  const headline = 'Flood Warning issued March 1 at 12:00PM PST by NWS Alder';

  assert.equal((await createDraft({ headline })).title, 'Flood Warning');
});

test('a long headline without an event is cut to 100 characters', async () => {
  const { title } = await createDraft({ headline: '🌊'.repeat(150), event: undefined });

  assert.equal(title, `${'🌊'.repeat(99)}…`);
});

for (const name of ['CMAMtext', 'CMAMlongtext']) {
  test(`text that is only in ${name} is the body, and is in the full text`, async () => {
    const parameter = createNamedValues({ [name]: 'Chlorine spill. Stay inside.' });

    const { body, fullText } = await createDraft({ description: undefined, parameter });

    assert.equal(body, 'Chlorine spill. Stay inside.');
    assert.ok(fullText.includes(body));
  });
}

test('the long text for phones starts the body', async () => {
  const parameter = createNamedValues({ CMAMtext: 'Flood.', CMAMlongtext: 'Flood here. Climb.' });

  const { body } = await createDraft({ instruction: 'Move uphill.', parameter });

  assert.equal(body, 'Flood here. Climb.\n\nMove uphill.\n\nThe creek is over its banks.');
});

const PLAIN_TEXTS = [
  [
    'a wrapped sentence',
    'Water is over\nthe road near St.\nAnne.',
    'Water is over the road near St. Anne.',
  ],
  [
    'wrapped capitals',
    'THE CREEK WILL CREST NEAR THE OLD\nBRIDGE.',
    'THE CREEK WILL CREST NEAR THE OLD BRIDGE.',
  ],
  [
    'wrapped bullets',
    '* WHAT...Deep\nwater.\n* WHEN...Now.',
    '* WHAT...Deep water.\n* WHEN...Now.',
  ],
  [
    'a typed list',
    'Closed:\nLot A\nLot B\n\n1. Go up.\n2. Wait.',
    'Closed:\nLot A\nLot B\n\n1. Go up.\n2. Wait.',
  ],
  ['escaped entities', 'The &amp;quot;Dip&amp;quot; &amp;#38; Lot A', 'The "Dip" & Lot A'],
  [
    'HTML tags',
    '<![CDATA[<p>Go <b>up</b><br/>and wait.</p><p>Now.</p>]]>',
    'Go up\nand wait.\n\nNow.',
  ],
  ['a URL with a query', 'See example.org/?a=1&amp;copy=2', 'See example.org/?a=1&copy=2'],
];

for (const [name, description, expectedBody] of PLAIN_TEXTS) {
  test(`a description with ${name} gives clean text`, async () => {
    assert.equal((await createDraft({ description })).body, expectedBody);
  });
}

test('a product code above the description is left out', async () => {
  const parameter = createNamedValues({ AWIPSidentifier: 'FLWXYZ' });

  assert.equal(
    (await createDraft({ description: 'FLWXYZ\n\nRising.', parameter })).body,
    'Rising.'
  );
});

const TIMINGS = [
  ['the urgency Future', { urgency: 'Future' }, 'warning'],
  ['a late onset', { urgency: 'Expected', onset: '2999-01-01T00:00:00-00:00' }, 'warning'],
  [
    'a late onset that needs action now',
    { urgency: 'Immediate', onset: '2999-01-01T00:00:00-00:00' },
    'emergency',
  ],
];

for (const [description, info, severity] of TIMINGS) {
  test(`a severe hazard with ${description} has the severity ${severity}`, async () => {
    expectFields(await createDraft(info), { severity });
  });
}

test('a draft lasts until its hazard ends, not until its message expires', async () => {
  const parameter = createNamedValues({ eventEndingTime: '2999-01-03T00:00:00-00:00' });

  const { expiresAt } = await createDraft({ expires: '2999-01-01T00:00:00-00:00', parameter });

  assert.equal(expiresAt, '2999-01-03T00:00:00.000Z');
});

test('a hazard with no end time lasts a day, if its message expires before its onset', async () => {
  const times = { expires: '2999-01-01T00:00:00-00:00', onset: '2999-01-02T00:00:00-00:00' };

  assert.equal((await createDraft(times)).expiresAt, '2999-01-03T00:00:00.000Z');
});

test('the body is the instruction and then the description', async () => {
  const { body } = await createDraft({ instruction: 'Move uphill.' });

  assert.equal(body, 'Move uphill.\n\nThe creek is over its banks.');
});

test('the body is the headline when there is no other text', async () => {
  assert.equal((await createDraft({ description: undefined })).body, 'Flooding on Alder Creek');
});

test('a long description is cut so that the instruction fits', async () => {
  const { body } = await createDraft({
    description: 'x'.repeat(3000),
    instruction: 'Move uphill.',
  });

  assert.equal(body, `Move uphill.\n\n${'x'.repeat(1985)}…`);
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
