// Plays a lockdown at North Campus through the public API.
import { isAlertForCampuses, isIncidentAlert } from '@quadlight/common/alerts.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createStaffClient } from './client.js';
import { registerPhone } from './phone.js';
import { createRole } from './roles.js';
import { ADMIN_LOGIN } from '../logins.js';

const CAMPUS_ID = 'north';
const BUILDING_COUNT = 5;
const REGISTRATION_BATCH_SIZE = 20;
const POLL_INTERVAL_MS = SECOND_MS;
const POINT_INTERVAL_MS = 10 * SECOND_MS;

async function loadBuildings(sendStaffRequest) {
  const mapPoints = await sendStaffRequest('GET', `/mappoints?campus=${CAMPUS_ID}`);
  const buildings = mapPoints.filter(({ type }) => type === 'building');
  if (buildings.length < 2) {
    throw new Error(`Campus "${CAMPUS_ID}" needs at least 2 buildings on its map`);
  }
  const getRank = ({ name }) => ['Science', 'Library'].findIndex((word) => name.includes(word));
  return buildings
    .sort((first, second) => getRank(second) - getRank(first))
    .slice(0, BUILDING_COUNT);
}

async function registerPhones(serverUrl, phoneCount, buildings) {
  const roles = Array.from({ length: phoneCount }, (_, index) => createRole(index, buildings));
  const phones = [];
  while (phones.length < phoneCount) {
    const batch = roles.slice(phones.length, phones.length + REGISTRATION_BATCH_SIZE);
    phones.push(
      ...(await Promise.all(batch.map((role) => registerPhone(serverUrl, CAMPUS_ID, role))))
    );
  }
  return phones;
}

/** A dispatcher can resolve a request or end the alert at any point of the play. */
function ignoreEndedRecord(error) {
  if (error.status !== 409 && error.status !== 410) {
    throw error;
  }
}

/** Calls `runAction(phone)` for each of `phones`, evenly over `durationMs`. */
function spreadActions(phones, durationMs, runAction) {
  return Promise.all(
    phones.map(async (phone, index) => {
      await sleep((durationMs * index) / phones.length);
      await runAction(phone).catch(ignoreEndedRecord);
    })
  );
}

async function pollUntil(loadValue) {
  for (;;) {
    const value = await loadValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function sendPoints(phones, signal) {
  while (!signal.aborted) {
    const trackedPhones = phones.filter((phone) => phone.isTracked());
    await Promise.all([
      spreadActions(trackedPhones, POINT_INTERVAL_MS, (phone) => phone.sendPoint()),
      // The timer rejects only when `signal` aborts.
      sleep(POINT_INTERVAL_MS, undefined, { signal }).catch(() => {}),
    ]);
  }
}

/** Dispatch's part, done by the script. */
function createScriptedDispatch(sendStaffRequest, building) {
  const postRecord = (path, fields) =>
    sendStaffRequest('POST', path, { id: randomUUID(), ...fields });
  return {
    startIncident: () =>
      postRecord('/staff/alerts', {
        title: `Lockdown: violent threat at ${building.name}`,
        body: '1. Lock the door and turn off the lights.\n2. Silence your phone.\n3. Stay out of sight.',
        severity: 'emergency',
        campusIds: [CAMPUS_ID],
        buildingId: building.id,
      }),
    async startRollCall(alertId) {
      await postRecord(`/staff/incidents/${alertId}/log-entries`, {
        body: 'City police arrived. Command post at Lot B.',
      });
      await postRecord(`/staff/alerts/${alertId}/updates`, {
        kind: 'update',
        title: 'Lockdown continues',
        body: 'Police are on scene. Stay where you are.',
      });
      await postRecord(`/staff/alerts/${alertId}/roll-calls`);
    },
    finishIncident: async () => {},
  };
}

/** Dispatch's part, left to the person at the console. */
function createTraineeDispatch(sendStaffRequest, reportProgress) {
  const startTime = new Date().toISOString();
  const isNewIncident = (alert) =>
    isIncidentAlert(alert) && isAlertForCampuses(alert, [CAMPUS_ID]) && alert.sentAt > startTime;
  const hasEnded = async (alertId) =>
    (await sendStaffRequest('GET', `/staff/alerts/${alertId}`)).status !== 'active';
  return {
    startIncident() {
      reportProgress('Waiting for you to send an emergency alert to North Campus.');
      return pollUntil(async () =>
        (await sendStaffRequest('GET', '/staff/alerts?status=active')).find(isNewIncident)
      );
    },
    startRollCall(alertId) {
      reportProgress('The phones answer once you ask "Are you safe?".');
      return pollUntil(
        async () =>
          (await sendStaffRequest('GET', `/staff/alerts/${alertId}/roll-calls`)).askedAt ??
          hasEnded(alertId)
      );
    },
    finishIncident(alertId) {
      reportProgress('The exercise ends with your all-clear.');
      return pollUntil(() => hasEnded(alertId));
    },
  };
}

async function requestHelp(phone) {
  await phone.requestHelp();
  if (phone.role.text) {
    await phone.sendText();
  }
}

async function playScenes({ phones, buildings, dispatch, durationMs, reportProgress }) {
  const [witness, ...otherRequesters] = phones.filter(({ role }) => role.helpRequest);
  await requestHelp(witness);
  reportProgress(`The first help request came from ${buildings[0].name}.`);
  await sleep(0.1 * durationMs);

  const alert = await dispatch.startIncident();
  reportProgress(`Open Incident in the console: /console/incidents/${alert.id}`);
  await Promise.all([
    spreadActions(phones, 0.5 * durationMs, (phone) => phone.confirmAlerts([alert.id])),
    spreadActions(otherRequesters, 0.5 * durationMs, requestHelp),
  ]);

  const bystander = phones.at(-1);
  const { name, lat, lng } = buildings.at(-1);
  await bystander.sendTip({
    description: `Grey pickup left running behind ${name}.`,
    anonymous: true,
    lat,
    lng,
  });
  await bystander.sendChat('I am in the parking lot. Should I drive away?');
  await witness
    .sendText(`He just went into ${buildings[1].name} by the east door.`)
    .catch(ignoreEndedRecord);

  await dispatch.startRollCall(alert.id).catch(ignoreEndedRecord);
  const answeringPhones = phones.filter(({ role }) => role.checkIn);
  await spreadActions(answeringPhones, 0.4 * durationMs, (phone) => phone.sendCheckIn(alert.id));
  await dispatch.finishIncident(alert.id);
  return alert.id;
}

/** Resolves to the alert's id. With `isTraining`, a person sends the alert and the roll call. */
export async function playLockdown({ serverUrl, phoneCount, isTraining, ...options }) {
  const sendStaffRequest = await createStaffClient(serverUrl, ADMIN_LOGIN);
  const buildings = await loadBuildings(sendStaffRequest);
  const phones = await registerPhones(serverUrl, phoneCount, buildings);
  const dispatch = isTraining
    ? createTraineeDispatch(sendStaffRequest, options.reportProgress)
    : createScriptedDispatch(sendStaffRequest, buildings[0]);

  const controller = new AbortController();
  const [alertId] = await Promise.all([
    playScenes({ phones, buildings, dispatch, ...options }).finally(() => controller.abort()),
    sendPoints(phones, controller.signal),
  ]);
  return alertId;
}
