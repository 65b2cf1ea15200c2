import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { DOMParser } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createSender } from './capMessages.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

const { dispatcher, visitor } = server;

function listElements(xml, tagName) {
  return Array.from(new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName));
}

function listTexts(xml, ...tagNames) {
  return tagNames.flatMap((name) => listElements(xml, name)).map((element) => element.textContent);
}

/** Resolves to the alert of `request`, with its CAP document as `xml`. */
async function fetchDocument(request) {
  const { body: alert } = await request;
  return { ...alert, xml: (await visitor.get(`/feeds/cap/${alert.id}.xml`)).body };
}

async function isInFeed({ id }, query = '') {
  const links = listElements((await visitor.get(`/feeds/cap.atom${query}`)).body, 'link');
  return links.some((link) => link.getAttribute('href') === `${server.url}/feeds/cap/${id}.xml`);
}

/** Resolves to the XML of the Atom entries or RSS items at `path` that name `alert`, newest first. */
async function listEntries(path, { id }) {
  const { body } = await visitor.get(path);
  return [...listElements(body, 'entry'), ...listElements(body, 'item')]
    .map(String)
    .filter((xml) => xml.includes(id));
}

async function createExpiredAlert(path) {
  const expiresAt = addDuration(server.clock.getCurrentTime(), MINUTE_MS);
  const { body: alert } = await postAlert(dispatcher, { expiresAt });
  // Fills the cache while the alert is active.
  await visitor.get(path);
  await server.advanceClock(2 * MINUTE_MS);
  return alert;
}

test("a campus's feed links to its own alerts and not to another campus's", async () => {
  const { body: alert } = await postAlert(dispatcher);

  assert.equal(await isInFeed(alert, '?campus=north'), true);
  assert.equal(await isInFeed(alert, '?campus=south'), false);
});

test('a test alert has no entry and no document', async () => {
  const { body: alert } = await postAlert(dispatcher, { mode: 'test' });

  assert.equal(await isInFeed(alert), false);
  assert.equal((await visitor.get(`/feeds/cap/${alert.id}.xml`)).status, 404);
});

for (const path of ['/feeds/cap.atom', '/feeds/active.rss', '/feeds/cap/latest.xml']) {
  test(`${path} refuses an unknown campus`, async () => {
    assert.equal((await visitor.get(`${path}?campus=west`)).body.code, 'unknown_campus');
  });

  test(`${path} is readable from other origins`, async () => {
    assert.equal((await visitor.get(path)).headers.get('access-control-allow-origin'), '*');
  });
}

test('the Atom entry of an alert says that an all-clear has ended it', async () => {
  const { body: alert } = await postAlert(dispatcher);
  await postFollowUp(dispatcher, alert.id, { kind: 'allClear', title: 'All clear' });

  const entries = await listEntries('/feeds/cap.atom', alert);

  assert.deepEqual(
    entries.flatMap((xml) => listTexts(xml, 'title')),
    ['All clear', `Ended: ${alert.title}`]
  );
});

test('the Atom entry of an alert says that it has expired', async () => {
  const alert = await createExpiredAlert('/feeds/cap.atom');

  const [entry] = await listEntries('/feeds/cap.atom', alert);

  assert.match(listTexts(entry, 'summary')[0], /^This alert has expired/);
});

test("an active alert has one RSS item, with its latest title and its page's address", async () => {
  const { body: alert } = await postAlert(dispatcher);
  await postFollowUp(dispatcher, alert.id, { title: 'Stay out' });

  const items = await listEntries('/feeds/active.rss?campus=north', alert);

  assert.deepEqual(
    items.flatMap((xml) => listTexts(xml, 'title', 'link')),
    ['Stay out', `${server.url}/a/${alert.id}`]
  );
});

test('markup in an alert stays text in its RSS description', async () => {
  const { body: alert } = await postAlert(dispatcher, { body: '<b>Go</b>' });

  const [item] = await listEntries('/feeds/active.rss', alert);

  assert.deepEqual(listTexts(item, 'description'), ['&lt;b&gt;Go&lt;/b&gt;']);
});

const UNLISTED_ALERTS = [
  ['a test', { mode: 'test' }],
  ["another campus's alert", { campusIds: ['south'] }],
];

for (const [description, fields] of UNLISTED_ALERTS) {
  test(`${description} has no RSS item`, async () => {
    const { body: alert } = await postAlert(dispatcher, fields);

    assert.deepEqual(await listEntries('/feeds/active.rss?campus=north', alert), []);
  });

  test(`${description} does not replace the newest document`, async () => {
    const { xml } = await fetchDocument(postAlert(dispatcher));

    await postAlert(dispatcher, fields);

    assert.equal((await visitor.get('/feeds/cap/latest.xml?campus=north')).body, xml);
  });
}

test('an all-clear removes the RSS item', async () => {
  const { body: alert } = await postAlert(dispatcher);

  await postFollowUp(dispatcher, alert.id, { kind: 'allClear' });

  assert.deepEqual(await listEntries('/feeds/active.rss', alert), []);
});

test('an expired alert has no RSS item', async () => {
  const alert = await createExpiredAlert('/feeds/active.rss');

  assert.deepEqual(await listEntries('/feeds/active.rss', alert), []);
});

test('an unchanged feed answers its ETag with 304', async () => {
  const { headers } = await visitor.get('/feeds/cap.atom');

  const { status } = await visitor.get('/feeds/cap.atom', { 'if-none-match': headers.get('etag') });

  assert.equal(status, 304);
});

test('a drill has the status Exercise and is labelled in its headline', async () => {
  const { xml } = await fetchDocument(postAlert(dispatcher, { mode: 'drill' }));

  assert.match(listTexts(xml, 'status', 'headline').join(' '), /^Exercise DRILL/);
});

test('times have whole seconds and a numeric offset', async () => {
  const { xml, sentAt } = await fetchDocument(
    postAlert(dispatcher, { expiresAt: '2999-01-02T03:04:05.678Z' })
  );

  assert.deepEqual(listTexts(xml, 'sent', 'expires'), [
    `${sentAt.slice(0, 19)}-00:00`,
    '2999-01-02T03:04:05-00:00',
  ]);
});

test('a district-wide alert has an area for each campus', async () => {
  const { xml } = await fetchDocument(postAlert(dispatcher, { allCampuses: true }));

  assert.deepEqual(listTexts(xml, 'areaDesc'), ['Central Campus', 'North Campus', 'South Campus']);
});

test('a follow-up references every earlier alert of its thread', async () => {
  const original = await fetchDocument(postAlert(dispatcher));
  const update = await fetchDocument(postFollowUp(dispatcher, original.id));

  const { xml } = await fetchDocument(postFollowUp(dispatcher, original.id, { kind: 'cancel' }));

  const triples = [original, update].map((alert) =>
    listTexts(alert.xml, 'sender', 'identifier', 'sent').join(',')
  );
  assert.deepEqual(listTexts(xml, 'references'), [triples.join(' ')]);
});

test('elements are in the order of the CAP 1.2 schema', async () => {
  const { body: original } = await postAlert(dispatcher);

  const { xml } = await fetchDocument(postFollowUp(dispatcher, original.id, { kind: 'allClear' }));

  const expectedNames = `alert identifier sender sent status msgType scope references info language
    category event responseType urgency severity certainty effective expires senderName headline
    description web area areaDesc circle geocode valueName value`;
  assert.deepEqual(
    listElements(xml, '*').map((element) => element.tagName),
    expectedNames.split(/\s+/)
  );
});

for (const severity of ['emergency', 'warning', 'info']) {
  test(`the document of a bilingual ${severity} alert is read back unchanged`, async () => {
    const fields = {
      severity,
      title: 'Fire in <Arts> & "Music" ]]>',
      body: 'Leave now.\nUse the stairs. 🔥',
      translations: { es: { title: 'Incendio', body: 'Evacúe ahora.' } },
      campusIds: ['north', 'south'],
    };
    const sender = await createSender(server);

    const [draft] = await sender.createDrafts(await fetchDocument(postAlert(dispatcher, fields)));

    assert.deepEqual(draft, { ...draft, ...fields });
  });
}

for (const kind of ['update', 'allClear', 'cancel']) {
  test(`the document of a follow-up is read back as ${kind}`, async () => {
    const original = await fetchDocument(postAlert(dispatcher));
    const followUp = await fetchDocument(postFollowUp(dispatcher, original.id, { kind }));
    const sender = await createSender(server);

    const drafts = await sender.createDrafts(original, followUp);

    assert.deepEqual(
      drafts.map((draft) => draft.kind),
      [kind]
    );
  });
}

test('a control character in an alert is left out of its document', async () => {
  const { xml } = await fetchDocument(postAlert(dispatcher, { title: 'Gas\vleak' }));

  assert.deepEqual(listTexts(xml, 'headline'), ['Gas leak']);
});
