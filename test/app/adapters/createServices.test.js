import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createServices } from '../../../src/adapters/createServices.js';
import { createHttpClient } from '../../../src/adapters/httpClient.js';

jest.mock('@bugsnag/expo', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: {
      serverUrl: 'https://safety.example.edu',
      publicEmergencyNumber: '112',
      hasAndroidMapKey: true,
    },
  },
}));
jest.mock('expo-notifications', () => require('./mocks/notifications.js'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-volume-manager', () => ({}));

const services = createServices();
const { serverUrl } = services.config;
const fakeServices = createFakeServices({
  serverUrl,
  httpClient: createHttpClient(serverUrl),
  WebSocket: class {},
});
const serviceNames = Object.keys(services).filter((name) => typeof services[name] === 'object');

function getMemberTypes(service) {
  return Object.fromEntries(Object.entries(service).map(([name, value]) => [name, typeof value]));
}

test('the fakes are the real services plus two test controls', () => {
  const expectedNames = [...Object.keys(services), 'movePhone', 'terminateApp'];

  expect(Object.keys(fakeServices).sort()).toEqual(expectedNames.sort());
});

test.each(serviceNames)('the fake %s has every member of its adapter', (name) => {
  expect(getMemberTypes(fakeServices[name])).toMatchObject(getMemberTypes(services[name]));
});

test('the configuration comes from the build', () => {
  expect(services.config).toMatchObject({ publicEmergencyNumber: '112', appVersion: '1.2.3' });
});

test('requests go to the configured server, with a timeout', () => {
  expect(services.httpClient.defaults).toMatchObject({
    baseURL: 'https://safety.example.edu',
    timeout: 15_000,
  });
});
