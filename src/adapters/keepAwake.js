import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export const keepAwake = {
  /** Returns the function that releases this lock. The screen stays on while any lock is held. */
  keepScreenOn() {
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    // Android rejects both calls when the app has no activity, and so no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      deactivateKeepAwake(tag).catch(() => {});
    };
  },
};
