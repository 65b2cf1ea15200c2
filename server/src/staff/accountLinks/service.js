import { addDuration, DAY_MS, HOUR_MS } from '@quadlight/common/time.js';

import { isPasswordGuessable } from './passwordStrength.js';
import {
  deleteAccountLinks,
  insertAccountLink,
  insertMailToken,
  listLinkMails,
  lockAccountLink,
  updateCredentials,
} from './queries.js';
import { deliverMail } from '../../channels/mail/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { createToken, hashToken, normalizeReadableCode } from '../../infrastructure/tokens.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { hashPassword } from '../sessions/passwords.js';
import { endAllSessions, issueRecoveryCodes } from '../sessions/service.js';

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

async function requireLink({ clock }, database, token) {
  const link = await lockAccountLink(database, hashToken(token), clock.getCurrentTime());
  if (!link) {
    throw new ApiError(410, 'link_expired', 'token is unknown, used or expired');
  }
  return link;
}

/** Resolves to the new recovery codes. */
async function enrollSecondFactor({ secondFactor, clock }, client, link, totpCode) {
  const totpLastCounter = secondFactor.verifyCode({
    secret: link.totpSecret,
    code: normalizeReadableCode(totpCode ?? ''),
    lastCounter: 0,
    now: clock.getCurrentTime(),
  });
  if (totpLastCounter === null) {
    throw new ApiError(400, 'invalid_totp', 'totpCode does not match', { field: 'totpCode' });
  }
  await updateCredentials(client, link.staffUserId, {
    totpSecret: link.totpSecret,
    totpLastCounter,
  });
  return issueRecoveryCodes(client, link.staffUserId);
}

export async function describeAccountLink(context, token) {
  const { email, name, totpSecret } = await requireLink(context, context.pool, token);
  const totpUri = totpSecret && context.secondFactor.createUri({ secret: totpSecret, email });
  return { email, name, totpSecret, totpUri };
}

/** Sets the password and the second factor together, so no account can sign in with only one. */
export function redeemAccountLink(context, { token, password, totpCode }) {
  return runTransaction(context.pool, async (client) => {
    const link = await requireLink(context, client, token);
    if (await isPasswordGuessable(password, link)) {
      throw new ApiError(400, 'weak_password', 'password is too easy to guess', {
        field: 'password',
      });
    }
    const recoveryCodes = link.totpSecret
      ? await enrollSecondFactor(context, client, link, totpCode)
      : [];
    const passwordHash = await hashPassword(password);
    const account = await updateCredentials(client, link.staffUserId, { passwordHash });
    await deleteAccountLinks(client, account.id);
    await endAllSessions(client, account.id);
    await recordAuditEntry(client, account, { action: 'staffUser.setPassword' });
    return { recoveryCodes };
  });
}
