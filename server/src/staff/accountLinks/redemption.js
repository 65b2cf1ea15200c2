import { deleteAccountLinks, lockAccountLink, updateCredentials } from './queries.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import {
  createReadableCode,
  hashToken,
  normalizeReadableCode,
} from '../../infrastructure/tokens.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { hashPassword } from '../sessions/passwords.js';
import { endAllSessions } from '../sessions/service.js';

const RECOVERY_CODE_COUNT = 8;

async function requireLink({ clock }, database, token) {
  const link = await lockAccountLink(database, hashToken(token), clock.getCurrentTime());
  if (!link) {
    throw new ApiError(410, 'link_expired', 'token is unknown, used or expired');
  }
  return link;
}

function createRecoveryCode() {
  return Array.from({ length: 4 }, () => createReadableCode(4)).join('-');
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
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, createRecoveryCode);
  await updateCredentials(client, link.staffUserId, {
    totpSecret: link.totpSecret,
    totpLastCounter,
    recoveryCodeHashes: recoveryCodes.map((code) => hashToken(normalizeReadableCode(code))),
  });
  return recoveryCodes;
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
