import { addDuration, DAY_MS } from '@quadlight/common/time.js';

import { formatCapTime } from '../../server/src/cap/feed/capDocument.js';
import { receiveCapMessage } from '../../server/src/cap/inbound/service.js';
import { createIntegration } from '../../server/src/cap/integrations/service.js';

function createWindAdvisory(now) {
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    <identifier>wind-advisory-1</identifier>
    <sender>weather@example.org</sender>
    <sent>${formatCapTime(now)}</sent>
    <status>Actual</status>
    <msgType>Alert</msgType>
    <scope>Public</scope>
    <info>
      <category>Met</category>
      <event>Wind Advisory</event>
      <urgency>Expected</urgency>
      <severity>Moderate</severity>
      <certainty>Likely</certainty>
      <expires>${formatCapTime(addDuration(now, DAY_MS))}</expires>
      <senderName>Alder County Weather Office</senderName>
      <headline>Wind advisory through tomorrow</headline>
      <description>Gusts of up to 50 mph can bring down tree limbs and cut power.</description>
      <instruction>Keep away from tall trees, and secure tents and signs.</instruction>
      <area>
        <areaDesc>Northern Alder County</areaDesc>
        <polygon>38.53,-121.5 38.72,-121.5 38.72,-121.25 38.53,-121.25 38.53,-121.5</polygon>
      </area>
    </info>
  </alert>`;
}

/** Creates an integration, and a draft from it for North and Central Campus. */
export async function seedCapDraft(context, admin = null) {
  const fields = { name: 'County weather office', defaultCampusIds: [] };
  const integration = await createIntegration(context, admin, fields);
  const xml = createWindAdvisory(context.clock.getCurrentTime());
  await receiveCapMessage(context, integration, { bytes: Buffer.from(xml) });
}
