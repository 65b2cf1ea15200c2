import { Secret, TOTP } from 'otpauth';

export function createSecondFactor() {
  return {
    createSecret: () => new Secret().base32,

    createUri: ({ secret, email }) =>
      new TOTP({ issuer: 'Quadlight', label: email, secret }).toString(),

    /**
     * Returns the time-step counter that `code` is valid for, or null. A counter that is not after
     * `lastCounter` is refused, so each code works once.
     */
    verifyCode({ secret, code, lastCounter, now }) {
      const totp = new TOTP({ secret });
      const timestamp = now.getTime();
      const isWellFormed = /^\d{6}$/.test(code);
      const delta = isWellFormed ? totp.validate({ token: code, timestamp, window: 1 }) : null;
      const counter = totp.counter({ timestamp }) + delta;
      return delta !== null && counter > lastCounter ? counter : null;
    },
  };
}
