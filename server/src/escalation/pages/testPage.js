import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { sendMailNow } from '../../channels/mail/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { listEnrolledDutyDevices } from '../dutyDevices/queries.js';
import { pushToDutyDevice } from '../dutyDevices/service.js';
import { updateTestPageState } from '../steps/queries.js';
import { getRecipients } from '../steps/service.js';

const TEST_TEXT = {
  title: 'Quadlight test page',
  body: 'This is only a test. A real page says what happened and where.',
  translations: {
    es: {
      title: 'Aviso de prueba de Quadlight',
      body: 'Esto es solo una prueba. Un aviso real dice qué pasó y dónde.',
    },
  },
};

/** Resolves to the reason for a failure, or to null. */
async function attemptTestPage(context, { id, channel, isDutyMailbox }) {
  const url = `${context.config.publicUrl}/console`;
  if (channel === 'push') {
    const expiresAt = addDuration(context.clock.getCurrentTime(), MINUTE_MS);
    const content = { ...TEST_TEXT, id: 'test-page', url, expiresAt };
    return (await pushToDutyDevice(context, id, content)).error;
  }
  const error = await sendMailNow(context, {
    id: randomUUID(),
    to: id,
    subject: TEST_TEXT.title,
    text: `${TEST_TEXT.body}\n\n${url}\n`,
    isForDutyMailbox: isDutyMailbox,
  });
  return error?.message ?? null;
}

async function getDeviceRecipient(database, dutyDeviceId) {
  const dutyDevices = await listEnrolledDutyDevices(database);
  const dutyDevice = dutyDevices.find(({ id }) => id === dutyDeviceId);
  return { ...requireRecord(dutyDevice, 'Duty device'), channel: 'push' };
}

/**
 * Pages `dutyDeviceId`, or without one every recipient of the steps. Resolves to a list of
 * `{id, label, error}`. Only a test of every recipient counts for the set-up checklist.
 */
export async function sendTestPages(context, staffUser, { dutyDeviceId }) {
  const { pool } = context;
  const recipients = dutyDeviceId
    ? [await getDeviceRecipient(pool, dutyDeviceId)]
    : await getRecipients(context);
  if (recipients.length === 0) {
    throw new ApiError(409, 'no_recipients', 'Neither a step nor dutyMailbox is set');
  }
  const results = [];
  // One at a time, because an SMTP server limits its connections.
  for (const recipient of recipients) {
    const error = await attemptTestPage(context, recipient);
    results.push({ id: recipient.id, label: recipient.label, error });
  }
  await runTransaction(pool, async (client) => {
    if (!dutyDeviceId) {
      await updateTestPageState(client, { hasTestPage: results.every(({ error }) => !error) });
    }
    const summary = results.map(({ label }) => label).join(', ');
    await recordAuditEntry(client, staffUser, { action: 'escalation.test', summary });
  });
  return results;
}
