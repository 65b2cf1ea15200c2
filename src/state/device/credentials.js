import { atom } from 'jotai';

import { credentialsAtom } from './atoms.js';
import { createApiClient } from '../../api/client.js';
import { postDevice } from '../../api/devices.js';
import { ApiError, isRetryableError } from '../../api/errors.js';
import { abortScopeAtom, createScopedAtom } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { isDeletionPendingAtom } from '../deletion/selectors.js';
import { profileAtom } from '../profile/atoms.js';
import { isOnboardedAtom } from '../profile/selectors.js';

const CREDENTIALS_KEY = 'credentials';

const lookupAtom = createScopedAtom(() => ({ promise: null }));
const areCredentialsUnsavedAtom = atom(false);

/** Returns an API client that sends `token`, or no credentials at all without one. */
export function getApi(store, token) {
  const { httpClient } = getServices(store);
  return createApiClient({ httpClient, token, signal: store.get(abortScopeAtom).signal });
}

/** After a failed write the credentials keep working from memory, and a later call writes again. */
export async function saveNewCredentials(store) {
  if (!store.get(areCredentialsUnsavedAtom)) {
    return;
  }
  const { secureStorage, crashReporter } = getServices(store);
  try {
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(store.get(credentialsAtom)));
    store.set(areCredentialsUnsavedAtom, false);
  } catch (error) {
    crashReporter.reportError(error);
  }
}

export async function clearCredentials(store) {
  store.set(credentialsAtom, null);
  store.set(areCredentialsUnsavedAtom, false);
  await getServices(store).secureStorage.removeItem(CREDENTIALS_KEY);
}

// A read error rejects: a locked keychain must not be mistaken for an empty one.
async function loadCredentials(store) {
  return JSON.parse(await getServices(store).secureStorage.getItem(CREDENTIALS_KEY));
}

/** Resolves with `{id, token}`, or with null if the phone has none. It never registers. */
export async function readCredentials(store) {
  await Promise.allSettled([store.get(lookupAtom).promise]);
  return store.get(credentialsAtom) ?? loadCredentials(store);
}

async function loadOrRegister(store, rejectedToken) {
  const storedCredentials = await loadCredentials(store);
  if (!store.get(isOnboardedAtom)) {
    throw new ApiError({ code: 'cancelled', message: 'No device exists before onboarding' });
  }
  if (storedCredentials && !rejectedToken) {
    store.set(credentialsAtom, storedCredentials);
    return storedCredentials;
  }
  if (store.get(isDeletionPendingAtom)) {
    throw new ApiError({
      code: 'cancelled',
      message: 'No registration while a deletion is pending',
    });
  }
  const { id, token } = await postDevice(getApi(store), store.get(profileAtom));
  store.set(credentialsAtom, { id, token });
  store.set(areCredentialsUnsavedAtom, true);
  await saveNewCredentials(store);
  return { id, token };
}

// Makes `error` retryable, because the request that needed the credentials was never sent.
function toLookupError(error) {
  return isRetryableError(error) || error.code === 'cancelled'
    ? error
    : new ApiError({ code: 'unavailable', message: `No device credentials: ${error.message}` });
}

/** Resolves with `{id, token}`. It registers if the phone has no token, or only `rejectedToken`. */
export async function getCredentials(store, rejectedToken) {
  const credentials = store.get(credentialsAtom);
  if (credentials && credentials.token !== rejectedToken) {
    return credentials;
  }
  const lookup = store.get(lookupAtom);
  lookup.promise ??= loadOrRegister(store, rejectedToken)
    .catch((error) => Promise.reject(toLookupError(error)))
    .finally(() => {
      lookup.promise = null;
    });
  return lookup.promise;
}

/** Returns an API client that acts as this device, and registers again if its token is unknown. */
export function getDeviceApi(store) {
  return {
    async request(config) {
      const { token } = await getCredentials(store);
      try {
        return await getApi(store, token).request(config);
      } catch (error) {
        if (error.code !== 'unauthorized') {
          throw error;
        }
        const newCredentials = await getCredentials(store, token);
        return getApi(store, newCredentials.token).request(config);
      }
    },
  };
}
