import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { scheduleFeedPolls } from '../../../server/src/cap/polling/service.js';
import { sendRemoteRequest } from '../../../server/src/cap/remoteRequests.js';
import { expectFields } from '../../support/assertions.js';
import { createAtomIndex, startTestFeed } from '../../support/capServers.js';
import { startFileServer } from '../../support/hooks.js';
import { createCancel, createMessage, createSender } from '../cap/capMessages.js';

const server = await startFileServer();
const { admin } = server;

const WARNING = createMessage();
const cleanups = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

async function startFeed() {
  const feed = await startTestFeed();
  cleanups.push(feed.stop);
  return feed;
}

/** Resolves to an integration for `feedUrl`, after its first poll. */
async function connectFeed(feedUrl) {
  const integration = await createSender(server, { feedUrl });
  const path = `/staff/integrations/${integration.id}`;
  cleanups.push(() => admin.delete(path));
  await server.drainJobs();
  return {
    ...integration,
    path,
    fetchRecord: async () =>
      (await admin.get('/staff/integrations')).body.find(({ id }) => id === integration.id),
    listReasons: async () => (await admin.get(`${path}/messages`)).body.map(({ reason }) => reason),
    countDrafts: async () => (await integration.listDrafts()).length,
  };
}

async function pollAfter(durationMs = 30 * SECOND_MS) {
  await server.advanceClock(durationMs);
  await server.drainJobs();
}

function listPaths(feed) {
  return feed.requests.map(({ path }) => path);
}

async function fetchFailingFeedNames() {
  return (await server.dispatcher.get('/staff/status')).body.failingFeedNames;
}

test("a new feed's warning becomes a draft at once, and is not broadcast", async () => {
  const feed = await startFeed();
  feed.publishDocument(WARNING.xml);

  const integration = await connectFeed(feed.url);

  assert.equal(await integration.countDrafts(), 1);
  assert.deepEqual((await server.visitor.get('/alerts')).body, []);
});

const INDEXES = [
  ['an RSS link', '<rss><channel><item><link>/a.cap</link></item></channel></rss>'],
  [
    'an RSS enclosure',
    `<rss><channel><item><link>/a.html</link>
      <enclosure type="application/cap+xml" url="/a.cap"/></item></channel></rss>`,
  ],
  [
    'an Atom link after one to a web page',
    `<feed><entry><link type="text/html" href="a.html"/>
      <link type="application/cap+xml" href="a.cap"/></entry></feed>`,
  ],
];

for (const [description, xml] of INDEXES) {
  test(`a document is found through ${description}`, async () => {
    const feed = await startFeed();
    feed.files.set('/', xml).set('/a.cap', WARNING.xml);

    assert.equal(await (await connectFeed(feed.url)).countDrafts(), 1);
  });
}

test('a feed of one CAP document is read each time that it changes', async () => {
  const feed = await startFeed();
  feed.files.set('/', WARNING.xml);
  const integration = await connectFeed(feed.url);

  feed.files.set('/', createCancel(WARNING).xml);
  await pollAfter();

  assert.equal((await integration.listDrafts())[0].kind, 'cancel');
});

test('a feed is not polled again before 30 s', async () => {
  const feed = await startFeed();
  await connectFeed(feed.url);

  await pollAfter(10 * SECOND_MS);

  assert.deepEqual(listPaths(feed), ['/']);
});

test('schedulers that run at once poll a due feed once', async () => {
  const feed = await startFeed();
  await connectFeed(feed.url);
  server.clock.offsetMs += 30 * SECOND_MS;

  await Promise.all([scheduleFeedPolls(server.context), scheduleFeedPolls(server.context)]);
  await server.drainJobs();

  assert.deepEqual(listPaths(feed), ['/', '/']);
});

test('each document is fetched once', async () => {
  const feed = await startFeed();
  const firstPath = feed.publishDocument(createMessage({ status: 'Test' }).xml);
  await connectFeed(feed.url);

  const secondPath = feed.publishDocument(WARNING.xml);
  await pollAfter();

  assert.deepEqual(listPaths(feed), ['/', firstPath, '/', secondPath]);
});

test('a later poll sends the validators of the last response', async () => {
  const feed = await startFeed();
  const lastModified = new Date(0).toUTCString();
  feed.override = (request, response) => response.setHeader('last-modified', lastModified);
  await connectFeed(feed.url);

  await pollAfter();

  const { headers } = feed.requests[1];
  assert.match(headers['if-none-match'], /^"\w+"$/);
  assert.equal(headers['if-modified-since'], lastModified);
});

test('a request names the district', async () => {
  const feed = await startFeed();
  const { body: district } = await server.visitor.get('/district');

  await connectFeed(feed.url);

  assert.ok(feed.requests[0].headers['user-agent'].includes(district.name));
});

test('a document that fails is fetched again, although the index is unchanged', async () => {
  const feed = await startFeed();
  const documentPath = feed.publishDocument(WARNING.xml);
  feed.failRequests(404, ({ path }) => path === documentPath);
  const integration = await connectFeed(feed.url);

  feed.clearOverride();
  await pollAfter();

  assert.equal(await integration.countDrafts(), 1);
});

test('documents that fail do not hold back another', async () => {
  const feed = await startFeed();
  const missingPaths = ['/a', '/b', '/c', '/d', '/e'];
  feed.files.set('/', createAtomIndex([...missingPaths, feed.publishDocument(WARNING.xml)]));

  assert.equal(await (await connectFeed(feed.url)).countDrafts(), 1);
});

const UNREADABLE_DOCUMENTS = [
  ['invalid_cap', '<html>Sign in</html>'],
  ['too_large', WARNING.xml.padEnd(5 * 1024 * 1024 + 1)],
];

for (const [reason, xml] of UNREADABLE_DOCUMENTS) {
  test(`a document is refused once as ${reason}`, async () => {
    const feed = await startFeed();
    feed.publishDocument(xml);
    const integration = await connectFeed(feed.url);

    await pollAfter();

    assert.deepEqual(await integration.listReasons(), [reason]);
  });
}

test('a link to another origin is listed as refused, and not followed', async () => {
  const [feed, otherFeed] = [await startFeed(), await startFeed()];
  feed.files.set('/', createAtomIndex([otherFeed.url + otherFeed.publishDocument(WARNING.xml)]));

  const integration = await connectFeed(feed.url);

  assert.deepEqual(await integration.listReasons(), ['other_origin']);
  assert.deepEqual(otherFeed.requests, []);
});

test('a redirect to another origin is an error, and is not followed', async () => {
  const [feed, otherFeed] = [await startFeed(), await startFeed()];
  feed.override = (request, response) => response.writeHead(302, { location: otherFeed.url }).end();

  const integration = await connectFeed(feed.url);

  assert.match((await integration.fetchRecord()).feedError, /redirects to another site/);
  assert.deepEqual(otherFeed.requests, []);
});

test('a redirect within the origin is followed', async () => {
  const feed = await startFeed();
  feed.publishDocument(WARNING.xml);
  feed.override = ({ path }, response) =>
    path === '/old' && response.writeHead(301, { location: '/' }).end();

  assert.equal(await (await connectFeed(`${feed.url}/old`)).countDrafts(), 1);
});

const FAILURES = [
  [
    'an error status',
    (response) => response.writeHead(503).end('Private'),
    'It answered with HTTP status 503.',
  ],
  [
    'a web page',
    (response) => response.end('<private>'),
    'It is not an Atom feed, an RSS feed or a CAP message.',
  ],
  ['a dropped connection', (response) => response.destroy(), 'The connection failed.'],
  [
    'a redirect loop',
    (response) => response.writeHead(302, { location: '/' }).end(),
    'It redirects too many times.',
  ],
];

for (const [description, answerRequest, feedError] of FAILURES) {
  test(`${description} is the last error, without the response's body`, async () => {
    const feed = await startFeed();
    feed.override = (request, response) => answerRequest(response);

    const integration = await connectFeed(feed.url);

    expectFields(await integration.fetchRecord(), { feedError, feedSucceededAt: null });
  });
}

test('a response whose body never ends times out', async () => {
  const feed = await startFeed();
  feed.override = (request, response) => response.write('<feed>');

  await assert.rejects(sendRemoteRequest(feed.url, { timeoutMs: 200 }), /did not answer in time/);
});

test('a feed is reported to dispatch only after failing for 5 minutes', async () => {
  const feed = await startFeed();
  feed.failRequests(500);
  const { name } = await connectFeed(feed.url);

  await pollAfter(4 * MINUTE_MS);
  assert.deepEqual(await fetchFailingFeedNames(), []);

  await pollAfter(MINUTE_MS);
  assert.deepEqual(await fetchFailingFeedNames(), [name]);
});

test('one successful poll ends the report of a failing feed', async () => {
  const feed = await startFeed();
  feed.failRequests(500);
  await connectFeed(feed.url);
  await pollAfter(5 * MINUTE_MS);

  feed.clearOverride();
  await pollAfter();

  assert.deepEqual(await fetchFailingFeedNames(), []);
});

test('a corrected address is polled at once, without the old error', async () => {
  const feed = await startFeed();
  feed.publishDocument(WARNING.xml);
  const integration = await connectFeed(`${feed.url}/typo`);

  await admin.patch(integration.path, { feedUrl: feed.url });
  await server.drainJobs();

  assert.equal(await integration.countDrafts(), 1);
  assert.equal((await integration.fetchRecord()).feedError, null);
});

test('a revoked feed is not polled', async () => {
  const feed = await startFeed();
  const integration = await connectFeed(feed.url);

  await admin.delete(integration.path);
  await pollAfter();

  assert.deepEqual(listPaths(feed), ['/']);
});
