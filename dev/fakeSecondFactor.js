import { createSecondFactor } from '../server/src/infrastructure/adapters/secondFactor.js';

/** Accepts any code, including none. */
export function createFakeSecondFactor() {
  return { ...createSecondFactor(), verifyCode: ({ lastCounter }) => lastCounter + 1 };
}
