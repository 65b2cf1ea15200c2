import { addDuration, DAY_MS, HOUR_MS } from '@quadlight/common/time.js';

import {
  deleteAccountLinks,
  insertAccountLink,
  insertMailToken,
  listLinkMails,
  lockAccountLink,
} from './queries.js';
import { deliverMail } from '../../channels/mail/service.js';
import { createToken, hashToken } from '../../infrastructure/tokens.js';

const INVITATION = {
  durationMs: 3 * DAY_MS,
  subject: 'Set up your Quadlight account',
  instruction: 'Open this link within 3 days to set up your Quadlight console account.',
};

const PASSWORD_RESET = {
  durationMs: HOUR_MS,
  subject: 'Reset your Quadlight password',
  instruction: 'Open this link within 1 hour to choose a new password, or ignore it to keep yours.',
};

function createLinkUrl({ publicUrl }, token) {
  return `${publicUrl}/console/account-setup#${token}`;
}

/** Queues an invitation or password reset mail, and resolves to an equivalent `{url, expiresAt}`. */
export async function issueAccountLink({ config, clock, jobs, secondFactor }, client, account) {
  const isInvitation = account.totpSecret === null;
  const { durationMs } = isInvitation ? INVITATION : PASSWORD_RESET;
  const token = createToken();
  const link = await insertAccountLink(client, {
    staffUserId: account.id,
    tokenHash: hashToken(token),
    totpSecret: isInvitation ? secondFactor.createSecret() : null,
    expiresAt: addDuration(clock.getCurrentTime(), durationMs),
  });
  await jobs.enqueueJobs(client, 'mail', [{ data: { type: 'accountLinkMail', linkId: link.id } }]);
  return { url: createLinkUrl(config, token), expiresAt: link.expiresAt };
}

export function revokeAccountLinks(client, staffUserId) {
  return deleteAccountLinks(client, staffUserId);
}

export function mailAccountLink(context, { linkId }) {
  const { pool, config, clock } = context;
  return deliverMail(context, linkId, async () => {
    const token = createToken();
    await insertMailToken(pool, linkId, hashToken(token));
    const link = await lockAccountLink(pool, hashToken(token), clock.getCurrentTime());
    if (!link) {
      return null;
    }
    const { subject, instruction } = link.totpSecret ? INVITATION : PASSWORD_RESET;
    const text = `Hello ${link.name},\n\n${instruction} It works once.\n\n${createLinkUrl(config, token)}\n`;
    return { to: link.email, subject, text };
  });
}

export async function getLinkMailsByStaffUserId({ pool, clock }) {
  const linkMails = await listLinkMails(pool, clock.getCurrentTime());
  return new Map(linkMails.map(({ staffUserId, ...linkMail }) => [staffUserId, linkMail]));
}
