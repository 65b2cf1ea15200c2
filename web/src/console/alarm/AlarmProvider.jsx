import { createContext, use } from 'react';

import { listAlarms, summarizeAlarms } from './alarms.js';
import { useAlarmNotification } from './useAlarmNotification.js';
import { useQueue } from '../live/useQueue.js';

const AlarmContext = createContext(null);

export function AlarmProvider({ children }) {
  const alarms = listAlarms(useQueue());
  const summary = summarizeAlarms(alarms);
  useAlarmNotification(alarms, summary);

  return <AlarmContext value={{ alarms, summary }}>{children}</AlarmContext>;
}

export function useAlarms() {
  return use(AlarmContext);
}
