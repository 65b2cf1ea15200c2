import { describeError } from '../../text/errorMessages.js';

export function describeTipRefusal(refusal, t) {
  return t(`tips.refusals.${refusal.code}`, { defaultValue: describeError(refusal, t) });
}
