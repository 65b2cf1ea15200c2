export function createFakeComposers() {
  const composers = {
    /** `{channel ('sms', 'email' or 'share'), recipient?, subject?, body}` */
    composedMessages: [],
    /** The result of each call: 'opened', 'cancelled' or 'unavailable'. */
    outcome: 'opened',

    composeSms: ({ recipient, body }) => recordMessage({ channel: 'sms', recipient, body }),
    composeMail: (mail) => recordMessage({ channel: 'email', ...mail }),
    shareText: (body) => recordMessage({ channel: 'share', body }),
  };

  async function recordMessage(message) {
    if (composers.outcome !== 'unavailable') {
      composers.composedMessages.push(message);
    }
    return composers.outcome;
  }

  return composers;
}
