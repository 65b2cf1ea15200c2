// `name` always starts its sentence, because `unnamedWalker` is capitalized.
export const ENGLISH_TEXT = {
  pageTitle: 'Friend Walk',
  unnamedWalker: 'Your friend',
  loading: {
    title: 'Opening the walk…',
    failedTitle: 'Can’t open the walk',
    failedBody: 'Check your connection. This page keeps trying.',
    retry: 'Try again',
  },
  invitation: {
    title: (name) => `${name} asked you to watch their walk`,
    body: (campus) => `From ${campus}. You need no app and no account.`,
    follow: 'See where they are until they arrive.',
    keepOpen: 'Keep this page open, with your volume up.',
    alarm: 'If their phone stops reporting, it sounds an alarm and shows who to call.',
    accept: 'Accept',
    decline: 'Decline',
    failedTitle: 'Your answer was not confirmed',
    failedBody: 'Check your connection and try again.',
  },
  waiting: {
    title: 'You accepted',
    body: (name) =>
      `${name} can now choose a destination. Keep this page open: the map appears when the walk starts.`,
  },
  watching: {
    leave: 'I can’t watch anymore',
    resume: 'Watch again',
    leftTitle: 'You stopped watching',
    leftBody: (name) =>
      `${name} will see this in the app, but may not look right away. Text them to be sure.`,
  },
  walk: {
    title: (name, destination) =>
      destination ? `${name} is walking to ${destination}` : `${name} is on the way`,
    destination: 'Destination',
    live: 'Live',
    notLive: 'Not live',
    distance: 'to go',
    duration: 'until arrival',
    lastUpdate: 'last update',
    justNow: 'Just now',
    age: (duration) => `${duration} ago`,
    noPosition: 'No position has arrived yet',
    lastPosition: 'Last known position',
    readOut: 'Last known position. Read this out:',
  },
  sound: { enabled: 'Sound on', enable: 'Turn sound on', silence: 'Silence the alarm' },
  offline: {
    title: 'Your connection dropped',
    body: 'This page gets no updates until it reconnects. Their phone may be fine. If you are worried, call them.',
  },
  stoppedReporting: {
    heading: 'Call emergency services',
    title: 'Their phone stopped reporting',
    body: (name, duration) =>
      `${name} has sent no position for ${duration}. Call them. If they don’t answer, call campus police.`,
  },
  overdue: {
    title: (name) => `${name} is overdue`,
    body: 'The walk is taking much longer than expected. Call them to check.',
  },
  flagged: {
    title: 'Flagged for campus dispatch',
    body: 'Dispatch can now see this walk, but may not have looked yet. Call if you are worried.',
  },
  flagClosed: {
    title: 'Campus dispatch closed its flag',
    body: 'Dispatch can no longer see this walk. Call if you are still worried.',
  },
  driving: {
    title: (name) => `${name} is moving at driving speed`,
    body: 'They may be in a car or on a bus. If you didn’t expect that, call them.',
  },
  call: {
    police: 'Call campus police',
    publicNumber: (number) => `Call ${number}`,
    publicNumberNote: (number) =>
      `${number} reaches the emergency center nearest to you. If you are far away, call campus police.`,
  },
  ended: {
    arrived: { title: 'Arrived', body: 'Your friend has arrived. Thank you for watching.' },
    cancelled: {
      title: 'This walk has ended.',
      body: 'It was cancelled on your friend’s phone. If you didn’t expect that, call them.',
    },
    declined: {
      title: 'Invitation declined',
      body: 'This walk has ended. Your friend can ask someone else.',
    },
    expired: {
      title: 'This walk has ended.',
      body: 'The invitation expired before the walk started. Your friend can send a new one.',
    },
    contactLost: {
      title: 'Contact was lost',
      body: 'This walk has ended because your friend’s phone stopped reporting. Campus police have the last position. If you can’t reach your friend, call campus police now.',
    },
    unknown: {
      title: 'This link doesn’t work',
      body: 'It may be incomplete or too old. Open the whole link, or ask your friend for a new one.',
    },
  },
};
