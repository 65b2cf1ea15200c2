import { MINUTE_MS } from './time.js';

// The database rounds an anonymous tip's times down to a multiple of this period.
export const ANONYMOUS_TIP_PERIOD_MS = 10 * MINUTE_MS;
