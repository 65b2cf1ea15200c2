import { verifyPassword } from './passwords.js';
import {
  consumeRecoveryCode,
  findCredentials,
  lockCredentials,
  updateTotpCounter,
} from './queries.js';
import { createSession } from './service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { hashToken, normalizeReadableCode } from '../../infrastructure/tokens.js';
import { recordAuditEntry } from '../../records/audit/service.js';

async function verifySecondFactor({ secondFactor, clock }, client, staffUser, typedCode) {
  const code = normalizeReadableCode(typedCode);
  const counter = secondFactor.verifyCode({
    code,
    secret: staffUser.totpSecret,
    lastCounter: staffUser.totpLastCounter,
    now: clock.getCurrentTime(),
  });
  if (counter !== null) {
    await updateTotpCounter(client, staffUser.id, counter);
  } else if (!code) {
    throw new ApiError(401, 'totp_required', 'totpCode is required', { field: 'totpCode' });
  } else if (!(await consumeRecoveryCode(client, staffUser.id, hashToken(code)))) {
    throw new ApiError(401, 'invalid_totp', 'totpCode is wrong or used', { field: 'totpCode' });
  }
}

/** Resolves to `{staffUser, token}`. */
export async function signIn(context, { email, password, totpCode }) {
  const credentials = await findCredentials(context.pool, email);
  const isPasswordValid = await verifyPassword(password, credentials?.passwordHash);

  return runTransaction(context.pool, async (client) => {
    const staffUser = isPasswordValid && (await lockCredentials(client, credentials));
    if (!staffUser) {
      throw new ApiError(401, 'invalid_credentials', 'email or password is wrong');
    }
    await verifySecondFactor(context, client, staffUser, totpCode ?? '');
    await recordAuditEntry(client, staffUser, { action: 'session.create' });
    return { staffUser, token: await createSession(context, client, staffUser.id) };
  });
}
