import { randomUUID } from 'node:crypto';

export const NORTH_CIRCLE = '<circle>38.65,-121.35 1</circle>';
export const SOUTH_CIRCLE = '<circle>38.46,-121.42 1</circle>';
export const PAST_TIME = '2020-01-01T00:00:00-08:00';

const DEFAULT_INFO = {
  event: 'Flood Warning',
  severity: 'Severe',
  headline: 'Flooding on Alder Creek',
  description: 'The creek is over its banks.',
  area: NORTH_CIRCLE,
};

/** Values are XML. An array repeats its element, and an undefined value is left out. */
function serializeFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, values]) => [values].flat().map((value) => `<${name}>${value}</${name}>`))
    .join('');
}

/** Returns the contents of `<parameter>` or `<geocode>` elements. */
export function createNamedValues(valuesByName) {
  return Object.entries(valuesByName).map(([valueName, value]) =>
    serializeFields({ valueName, value })
  );
}

/** `info` overrides the fields of the only info; `infos` gives any number of them. */
export function createMessage({ info = {}, infos = [info], version = '1.2', ...fields } = {}) {
  const header = {
    identifier: randomUUID(),
    sender: 'county@example.org',
    sent: '2026-03-01T12:00:00-08:00',
    status: 'Actual',
    msgType: 'Alert',
    scope: 'Public',
    ...fields,
  };
  const infoXml = infos.map(
    (item) => `<info>${serializeFields({ ...DEFAULT_INFO, ...item })}</info>`
  );
  const namespace = `urn:oasis:names:tc:emergency:cap:${version}`;
  return {
    xml: `<alert xmlns="${namespace}">${serializeFields(header)}${infoXml.join('')}</alert>`,
    reference: `${header.sender},${header.identifier},${header.sent}`,
  };
}

export function createUpdate({ reference }, fields) {
  return createMessage({ msgType: 'Update', references: reference, ...fields });
}

export function createCancel({ reference }, fields) {
  return createMessage({ msgType: 'Cancel', references: reference, infos: [], ...fields });
}

/** Creates an integration, and returns a client for its messages and their drafts. */
export async function createSender({ admin, dispatcher, visitor }, fields) {
  const name = randomUUID();
  const { body: integration } = await admin.post('/staff/integrations', { name, ...fields });

  function postXml(xml, contentType = 'application/cap+xml') {
    const headers = { authorization: `Bearer ${integration.apiKey}`, 'content-type': contentType };
    return visitor.post('/integrations/cap', xml, headers);
  }

  async function listDrafts() {
    const { body: drafts } = await dispatcher.get('/staff/cap-drafts');
    return drafts.filter((draft) => draft.integrationName === name);
  }

  /** Posts `messages` in order, and resolves to the drafts that are then pending. */
  async function createDrafts(...messages) {
    for (const { xml } of messages) {
      await postXml(xml);
    }
    return listDrafts();
  }

  const postMessage = async ({ xml }) => (await postXml(xml)).body;
  return { ...integration, postXml, postMessage, listDrafts, createDrafts };
}

export function sendDraft(staff, draft, changes) {
  return staff.post(`/staff/cap-drafts/${draft.id}/send`, {
    ...draft,
    id: randomUUID(),
    ...changes,
  });
}
