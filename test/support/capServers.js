// Stand-ins for an agency's feed and for a sign, on loopback.
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/**
 * Starts a server that records its `requests`. `override(request, response)` can delay or answer a
 * request, or drop its connection; `answerRequest` answers the rest.
 */
async function startRecordingServer(answerRequest) {
  const server = { requests: [], override: () => {} };
  const listener = createServer(async (message, response) => {
    const { method, url: path, headers } = message;
    const request = { method, path, headers, body: await readText(message) };
    server.requests.push(request);
    await server.override(request, response);
    if (!response.headersSent && !response.destroyed) {
      answerRequest(request, response);
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(server, {
    url: `http://127.0.0.1:${listener.address().port}`,
    /** Answers the requests that match with `status`, until `clearOverride` is called. */
    failRequests(status, isMatch = () => true) {
      server.override = (request, response) =>
        isMatch(request) && response.writeHead(status).end('Private error page');
    },
    clearOverride() {
      server.override = () => {};
    },
    stop() {
      listener.closeAllConnections();
      return new Promise((resolve) => listener.close(resolve));
    },
  });
}

export function createAtomIndex(urls) {
  const entries = urls.map((url) => `<entry><id>${url}</id><link href="${url}"/></entry>`);
  return `<feed xmlns="http://www.w3.org/2005/Atom">${entries.join('')}</feed>`;
}

/** Serves `files` by path, with ETags. `publishDocument(xml)` adds one to the Atom index at "/". */
export async function startTestFeed() {
  const files = new Map([['/', createAtomIndex([])]]);
  const documentPaths = [];
  const feed = await startRecordingServer(({ path, headers }, response) => {
    if (!files.has(path)) {
      response.writeHead(404).end();
      return;
    }
    const etag = `"${hash('sha1', files.get(path))}"`;
    response.writeHead(headers['if-none-match'] === etag ? 304 : 200, { etag });
    response.end(files.get(path));
  });

  function publishDocument(xml) {
    const path = `/${documentPaths.length}.cap`;
    documentPaths.unshift(path);
    files.set(path, xml).set('/', createAtomIndex(documentPaths));
    return path;
  }

  return Object.assign(feed, { files, publishDocument });
}

/** `headlines` are those of the documents that the sign accepted, in order. */
export async function startTestSign() {
  const headlines = [];
  const sign = await startRecordingServer(({ body }, response) => {
    headlines.push(body.match(/<headline>(.*?)</)?.[1]);
    response.writeHead(204).end();
  });
  return Object.assign(sign, { headlines });
}
