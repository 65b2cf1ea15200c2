import { flushOutbox } from '../actions/outbox.js';

export const outboxFeature = { onResync: flushOutbox };
