import { ALERT_BODY_MAX_LENGTH } from '@quadlight/common/limits.js';
import { DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { fetchPage, fetchPageText } from './support.js';
import { expectError } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postAlertPhoto, postFollowUp } from '../../support/records.js';
import { createPhoto } from '../../support/web/queueRecords.js';

const SPANISH = { es: { title: 'Fuga de gas', body: 'Sal del edificio.' } };
const ALL_CLEAR = { kind: 'allClear', title: 'Science is open', body: 'You may return.' };
const APP_STORE_URL = 'https://apps.example.com/app/id1';

const server = startForEachTest();

async function sendAlert(fields) {
  return (await postAlert(server.dispatcher, fields)).body;
}

async function sendFollowUp(alert, fields) {
  return (await postFollowUp(server.dispatcher, alert.id, fields)).body;
}

/** Stores `count` later copies of `alert` as alerts of their own, which have expired. */
async function addExpiredAlerts(alert, count) {
  await server.pool.query(
    `INSERT INTO alerts (id, kind, mode, severity, clery_category, title, body, campus_ids,
       campus_names, author_id, author_name, target_count, sent_at, expires_at)
     SELECT gen_random_uuid(), kind, mode, 'info', clery_category, 'Notice', body, campus_ids,
       campus_names, author_id, author_name, 0, sent_at + interval '1 ms', sent_at
     FROM alerts, generate_series(1, $2) WHERE id = $1`,
    [alert.id, count]
  );
  await server.pool.query('UPDATE resource_versions SET version = DEFAULT');
}

describe('the status page', () => {
  test('gives each campus its own status', async () => {
    await sendAlert();

    const text = await fetchPageText(server, '/');

    assert.match(text, /North Campus \| Emergency \| South Campus \| No active alerts/);
  });

  test('shows an update above its original, also once the page is cached', async () => {
    const alert = await sendAlert();
    await fetchPage(server, '/');

    await sendFollowUp(alert);

    assert.match(await fetchPageText(server, '/'), /Crews are on site.*Leave the building now/);
  });

  test("of one campus omits another campus's alert", async () => {
    await sendAlert();

    assert.doesNotMatch(await fetchPageText(server, '/?campus=south'), /Gas leak/);
  });

  test('shows an active alert that is older than a hundred others', async () => {
    await addExpiredAlerts(await sendAlert(), 100);

    assert.match(await fetchPageText(server, '/'), /Leave the building now/);
  });

  test('moves an alert to the recent ones when it expires', async () => {
    await sendAlert();
    await fetchPage(server, '/?campus=north');

    await server.advanceClock(DAY_MS);

    const text = await fetchPageText(server, '/?campus=north');
    assert.match(text, /In an emergency, instructions.*Recent alerts \| Expired.*Gas leak/);
  });

  test("leads with the text of an emergency's recent all-clear", async () => {
    await sendFollowUp(await sendAlert(), ALL_CLEAR);

    const text = await fetchPageText(server, '/');

    assert.match(text, /All clear.*About: Gas leak in Science.*You may return.*No active alerts/);
  });

  test("omits an all-clear's text during another emergency", async () => {
    await sendAlert({ title: 'Lockdown' });
    await sendFollowUp(await sendAlert(), ALL_CLEAR);

    assert.doesNotMatch(await fetchPageText(server, '/'), /You may return/);
  });

  test('shows a changed number at once', async () => {
    await fetchPage(server, '/');

    await server.admin.patch('/staff/district', { publicEmergencyNumber: '555-555-0142' });

    assert.match((await fetchPage(server, '/')).body, /href="tel:5555550142"/);
  });

  test('stays under 30 kB by linking to the rest of a long thread', async () => {
    const alert = await sendAlert();
    const body = 'Stay inside. '.repeat(200).slice(0, ALERT_BODY_MAX_LENGTH);
    await Promise.all(Array.from({ length: 15 }, () => sendFollowUp(alert, { body })));

    const page = await fetchPage(server, '/');

    assert.ok(Buffer.byteLength(page.body) < 30_000);
    assert.match(page.text, /Leave the building now.*Read all 16 messages/);
  });

  test("follows the browser's language", async () => {
    await sendAlert({ translations: SPANISH });

    const text = await fetchPageText(server, '/', { 'accept-language': 'fr, es-MX;q=0.8' });

    assert.match(text, /Emergencia.*Fuga de gas.*Read in English.*Números para llamar/);
  });

  test("prefers `lang` to the browser's language", async () => {
    const text = await fetchPageText(server, '/?lang=en', { 'accept-language': 'es' });

    assert.match(text, /Numbers to call/);
  });

  test('offers the app only once a store link is set', async () => {
    assert.doesNotMatch(await fetchPageText(server, '/'), /App Store/);

    await server.admin.patch('/staff/district', { appStoreUrl: ` ${APP_STORE_URL} ` });

    assert.ok((await fetchPage(server, '/')).body.includes(`href="${APP_STORE_URL}"`));
  });
});

test('a store link must be an https address', async () => {
  const response = await server.admin.patch('/staff/district', { playStoreUrl: 'data:text/html,' });

  expectError(response, 400, 'invalid_request');
});

describe("an alert's page", () => {
  test('is linked from its mail', async () => {
    await server.admin.patch('/staff/campuses/north', { mailingLists: ['all@example.edu'] });
    await sendAlert();
    await server.drainJobs();

    const [url] = server.mails[0].text.match(/http\S+/);

    assert.match(await fetchPageText(server, url.replace(server.url, '')), /Leave the building/);
  });

  test("leads with the all-clear, also at an update's address", async () => {
    const alert = await sendAlert();
    const update = await sendFollowUp(alert);
    await sendFollowUp(alert, ALL_CLEAR);

    const text = await fetchPageText(server, `/a/${update.id}`);

    assert.match(text, /All clear.*You may return.*Crews are on site.*Leave the building now/);
  });

  test('names another active emergency above its all-clear', async () => {
    const alert = await sendAlert();
    await sendFollowUp(alert, ALL_CLEAR);
    await sendAlert({ title: 'Fire in Gym' });

    assert.match(await fetchPageText(server, `/a/${alert.id}`), /Fire in Gym.*You may return/);
  });

  test('opens long after the alert has expired', async () => {
    const alert = await sendAlert();
    server.clock.offsetMs = 2 * DAY_MS;
    await addExpiredAlerts(alert, 100);

    assert.match(await fetchPageText(server, `/a/${alert.id}`), /This alert expired.*Gas leak/);
  });

  test('holds the text of its guide, and none of its HTML', async () => {
    const { body: guide } = await server.admin.post('/staff/guides', {
      title: 'Gas',
      bodyMarkdown: 'Use **no** <b>switch</b>.',
      isPublished: true,
    });
    const alert = await sendAlert({ guideId: guide.id });

    const text = await fetchPageText(server, `/a/${alert.id}`);

    assert.match(text, /Guide: Gas.*\| no \|.*<b>switch<\/b>/);
  });

  test('shows a photo until it is withdrawn', async () => {
    const { body: photo } = await postAlertPhoto(server.dispatcher, await createPhoto());
    const photoFields = { severity: 'warning', photoId: photo.id, photoAltText: 'A grey van' };
    const alert = await sendAlert(photoFields);
    assert.match((await fetchPage(server, `/a/${alert.id}`)).body, /alt="A grey van"/);

    await server.dispatcher.delete(`/staff/alerts/${alert.id}/photo`);

    assert.doesNotMatch((await fetchPage(server, `/a/${alert.id}`)).body, /A grey van/);
  });

  test('is a 404 page for a malformed id', async () => {
    const { status, text } = await fetchPage(server, '/a/123');

    assert.deepEqual([status, text.includes('Alert not found')], [404, true]);
  });
});

describe('the display', () => {
  const fetchDisplay = () => fetchPage(server, '/display?campus=north');
  const listArticleClasses = ({ body }) =>
    Array.from(body.matchAll(/<article [^>]*class="([^"]+)"/g), (match) => match[1]);

  test('shows an emergency in both languages', async () => {
    await sendAlert({ translations: SPANISH });

    assert.match((await fetchDisplay()).text, /Leave the building now.*Sal del edificio/);
  });

  test("stays a clock during another campus's emergency", async () => {
    await sendAlert({ campusIds: ['south'] });

    assert.match((await fetchDisplay()).text, /No active alerts/);
  });

  test('gives a drill only a banner during a real warning', async () => {
    await sendAlert({ severity: 'warning' });
    await sendAlert({ mode: 'drill' });

    assert.deepEqual(listArticleClasses(await fetchDisplay()), ['banner warning', 'banner drill']);
  });

  test('names the emergency that an all-clear ends', async () => {
    await sendFollowUp(await sendAlert(), ALL_CLEAR);

    assert.match((await fetchDisplay()).text, /All clear.*About: Gas leak in Science/);
  });

  test('shows no all-clear during another emergency', async () => {
    await sendAlert({ title: 'Fire in Gym' });
    await sendFollowUp(await sendAlert(), ALL_CLEAR);

    assert.deepEqual(listArticleClasses(await fetchDisplay()), ['panel emergency']);
  });

  test('returns to the clock 15 minutes after an all-clear', async () => {
    await sendFollowUp(await sendAlert(), ALL_CLEAR);
    await fetchDisplay();

    await server.advanceClock(16 * MINUTE_MS);

    assert.match((await fetchDisplay()).text, /No active alerts/);
  });
});

describe('every page', () => {
  async function fetchTexts(paths) {
    return Promise.all(paths.map((path) => fetchPageText(server, path)));
  }

  test('omits a test alert', async () => {
    const alert = await sendAlert({ mode: 'test' });

    for (const text of await fetchTexts(['/', '/display', `/a/${alert.id}`])) {
      assert.doesNotMatch(text, /Gas leak/);
    }
  });

  test("shows an alert's markup as text", async () => {
    const markup = '</title><img src=x> & "a"';
    const alert = await sendAlert({ title: markup, body: `1. ${markup}` });

    for (const path of ['/', '/display', `/a/${alert.id}`]) {
      const { text, body } = await fetchPage(server, path);
      assert.deepEqual([text.includes(markup), body.includes('<img src=x')], [true, false]);
    }
  });

  test("shows every campus's alerts for a mistyped campus", async () => {
    await sendAlert();

    for (const text of await fetchTexts(['/?campus=nort', '/display?campus=nort'])) {
      assert.match(text, /unknown campus/);
      assert.match(text, /Leave the building now/);
    }
  });

  test("shows the successor's alerts for a deleted campus", async () => {
    await server.admin.delete('/staff/campuses/south?moveTo=north');
    await sendAlert();

    for (const text of await fetchTexts(['/?campus=south', '/display?campus=south'])) {
      assert.doesNotMatch(text, /unknown campus/);
      assert.match(text, /Leave the building now/);
    }
  });
});

test("the privacy policy states the district's own retention period, in Spanish too", async () => {
  await server.admin.patch('/staff/district', { tipRetentionMonths: 30 });

  assert.match(await fetchPageText(server, '/privacy?lang=es'), /30 meses/);
});
