import { after, afterEach, beforeEach } from 'node:test';

import { startTestServer } from './server.js';

/** Starts one server for all the tests of a file. */
export async function startFileServer(options) {
  const server = await startTestServer(options);
  after(() => server.stop());
  return server;
}

/** Returns an object that holds a new `startResource()` during each test of a file. */
export function startForEachTest(startResource = startTestServer) {
  const resource = {};
  beforeEach(async () => Object.assign(resource, await startResource()));
  afterEach(() => resource.stop());
  return resource;
}
