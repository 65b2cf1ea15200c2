import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { RunningTimer } from './components/RunningTimer.js';
import { StoppedTimer } from './components/StoppedTimer.js';
import { TimerSetup } from './components/TimerSetup.js';
import { isTimerRunning } from '../../state/safetyTimer/rules.js';
import { confirmedTimerAtom } from '../../state/safetyTimer/selectors.js';
import { restoreRunningTimer } from '../../state/safetyTimer/sync.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';

export function SafetyTimerScreen() {
  const store = useStore();
  const timer = useAtomValue(confirmedTimerAtom);
  usePositionWatch();

  useEffect(() => {
    restoreRunningTimer(store);
  }, [store]);

  if (!timer) {
    return <TimerSetup />;
  }
  return isTimerRunning(timer) ? <RunningTimer timer={timer} /> : <StoppedTimer timer={timer} />;
}
