import axios from 'axios/dist/node/axios.cjs';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';

let server;
let serverUrl;
let services;
let requestBodies;

function waitForEvent(socket, handlerName) {
  return new Promise((resolve) => Object.assign(socket, { [handlerName]: resolve }));
}

beforeEach(async () => {
  requestBodies = [];
  server = createServer(async (request, response) => {
    requestBodies.push(await text(request));
    response.end();
  });
  await once(new WebSocket.Server({ server: server.listen(0, '127.0.0.1') }), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
  const httpClient = axios.create({ baseURL: serverUrl, adapter: 'http', proxy: false });
  services = createFakeServices({ serverUrl, httpClient, WebSocket });
});

afterEach(() => once(server.close(), 'close'));

test('offline, a request fails without reaching the server', async () => {
  services.network.setOnline(false);

  await expect(services.httpClient.post('/tips')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(requestBodies).toEqual([]);
});

test('dropNextResponse loses one reply to a request that the server handled', async () => {
  services.httpClient.dropNextResponse('POST /tips');

  await expect(services.httpClient.post('/tips', 'first')).rejects.toThrow('Network Error');
  await services.httpClient.post('/tips', 'second');

  expect(requestBodies).toEqual(['first', 'second']);
});

test('going offline closes an open socket', async () => {
  const socket = new services.WebSocket(serverUrl);
  socket.onclose = jest.fn();
  await waitForEvent(socket, 'onopen');

  services.network.setOnline(false);

  expect(socket.onclose).toHaveBeenCalledTimes(1);
});

test('offline, a new socket closes without opening', async () => {
  services.network.setOnline(false);
  const socket = new services.WebSocket(serverUrl);

  await waitForEvent(socket, 'onclose');

  expect(socket.readyState).toBe(WebSocket.CLOSED);
});

test('a fake photo uploads as a multipart JPEG', async () => {
  const form = new FormData();
  form.append('photo', services.photos.createUploadPart(await services.photos.pickPhoto('camera')));

  await services.httpClient.post('/tips', form);

  expect(requestBodies[0]).toMatch(/filename="photo.jpg"\r\nContent-Type: image\/jpeg/);
});
