import {
  ANSWER_LABELS,
  HELP_REQUEST_KIND_LABELS,
  TIMER_ACTIVITY_PHRASES,
} from '@quadlight/common/helpTimeline.js';

export const ENGLISH_TEXT = {
  pageTitle: 'Help request',
  loading: {
    title: 'Opening the request…',
    failedTitle: 'Can’t open the request',
    failedBody: 'Check your connection, or ask dispatch by radio. This page keeps trying.',
    retry: 'Try again',
  },
  inBuilding: (building) => `In ${building}`,
  nearBuilding: (building) => `Near ${building}`,
  room: (number) => `Room ${number}`,
  earlierRoom: (building) => `Room they gave while at ${building}`,
  noLocation: {
    title: 'No location',
    body: (campus) => `Their phone is set to ${campus}. The map appears if it sends a location.`,
  },
  position: {
    accuracy: (radius) => `within ${radius}`,
    lowAccuracy: (radius) => `low accuracy, within ${radius}`,
    unknownAccuracy: 'accuracy unknown',
    age: (duration) => `located ${duration} ago`,
  },
  answers: ANSWER_LABELS,
  kinds: HELP_REQUEST_KIND_LABELS,
  timerPlan: 'Their plan',
  timerActivities: TIMER_ACTIVITY_PHRASES,
  accessNeeds: 'Access needs',
  pickupPlace: 'Meet at',
  destinationPlace: 'Going to',
  name: 'Name',
  note: 'Note',
  messages: 'Messages, newest first',
  senders: { user: 'From their phone', staff: 'Dispatch' },
  offline: {
    title: 'Your connection dropped',
    body: 'This page gets no updates until it reconnects.',
  },
  cancelled: {
    title: 'Cancelled on their phone',
    body: 'Someone else may be holding it. The location no longer updates. Check with dispatch.',
  },
  deviceDeleted: {
    title: 'App data deleted on their phone',
    body: 'It sends no more locations or messages. Check with dispatch.',
  },
  statusButtons: { enRoute: 'On my way', onScene: 'On scene' },
  sending: 'Sending…',
  sharedStatuses: {
    enRoute: 'Sent to their phone: you are on the way.',
    onScene: 'Sent to their phone: you have arrived.',
  },
  dispatchStatuses: {
    enRoute: 'Sent to dispatch only: you are on the way.',
    onScene: 'Sent to dispatch only: you have arrived.',
  },
  statusFailed: {
    title: 'Your status was not confirmed',
    body: 'Try again, or tell dispatch by radio.',
  },
  directions: 'Directions',
  dispatch: 'Dispatch',
  endings: {
    ended: {
      title: 'This link has ended',
      body: 'Dispatch closed the request or withdrew the link, or 12 hours have passed. If you are still responding, check with dispatch.',
    },
    unknown: {
      title: 'This link doesn’t work',
      body: 'It may be incomplete. Ask dispatch to send it again.',
    },
  },
};
