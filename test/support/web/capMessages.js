import { formatCapTime } from '../../../server/src/cap/feed/capDocument.js';

const SENDER = 'weather@example.org';
const SENT_TIME = formatCapTime(new Date());

/** A message of another `msgType` than Alert refers to the one whose `identifier` is "Alert". */
export function createCapXml(fields = {}) {
  const {
    msgType = 'Alert',
    identifier = msgType,
    severity = 'Extreme',
    headline = 'Tornado warning',
    description = 'Take cover.',
  } = fields;
  const references = `<references>${SENDER},Alert,${SENT_TIME}</references>`;
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    <identifier>${identifier}</identifier><sender>${SENDER}</sender><sent>${SENT_TIME}</sent>
    <status>Actual</status><msgType>${msgType}</msgType><scope>Public</scope>
    ${msgType === 'Alert' ? '' : references}
    <info>
      <category>Met</category><event>Tornado</event><urgency>Immediate</urgency>
      <severity>${severity}</severity><certainty>Observed</certainty>
      <headline>${headline}</headline><description>${description}</description>
    </info>
  </alert>`;
}

export function postCapMessage(server, apiKey, fields) {
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': 'application/cap+xml' };
  return server.visitor.post('/integrations/cap', createCapXml(fields), headers);
}

/**
 * Creates an integration for North Campus. Resolves to `sendCapMessage(fields)`, which resolves to
 * the first pending draft.
 */
export async function createCapSender(server) {
  const integration = { name: 'Weather office', defaultCampusIds: ['north'] };
  const { apiKey } = (await server.admin.post('/staff/integrations', integration)).body;

  return async (fields) => {
    await postCapMessage(server, apiKey, fields);
    return (await server.dispatcher.get('/staff/cap-drafts')).body[0];
  };
}
