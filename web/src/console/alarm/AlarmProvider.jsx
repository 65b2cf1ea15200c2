import { createContext, use } from 'react';

import { listAlarms, summarizeAlarms } from './alarms.js';
import { useAlarmNotification } from './useAlarmNotification.js';
import { useMessageTone } from './useMessageTone.js';
import { useQueue } from '../live/useQueue.js';

const AlarmContext = createContext(null);

export function AlarmProvider({ children }) {
  const queue = useQueue();
  const alarms = listAlarms(queue);
  const summary = summarizeAlarms(alarms);
  useAlarmNotification(alarms, summary);
  useMessageTone(queue.helpRequests);

  return <AlarmContext value={{ alarms, summary }}>{children}</AlarmContext>;
}

export function useAlarms() {
  return use(AlarmContext);
}
