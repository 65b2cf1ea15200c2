// Apart from service.js, which imports the push channel and through it this file's caller.
import { markQuietEnded } from './queries.js';

/** Ends the quiet mode that a sheltering answer or a resolved silent request keeps on. */
export function endIncidentQuiet(database, deviceId) {
  return markQuietEnded(database, deviceId);
}
