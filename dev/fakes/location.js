import { createEmitter } from './emitter.js';

const DEFAULT_ACCURACY_M = 8;

/** The phone has no position until `setPosition` gives it one. */
export function createFakeLocation({ permissions, settings }) {
  const fixes = createEmitter();

  const location = {
    /** False makes `getCurrentFix` time out, at once, and stops every stream of fixes. */
    hasSignal: true,
    settingsOpenCount: 0,

    isEnabled: async () => location.isSwitchOn(),
    async openSettings() {
      location.settingsOpenCount += 1;
    },
    getCurrentFix: async () => location.readFix(),
    getLastKnownFix: async () => (canLocate() ? location.getPosition() : null),
    watchFixes(listener) {
      // As on a phone, a watch that starts without the permission never reports.
      if (!permissions.isGranted('location')) {
        return () => {};
      }
      Promise.resolve().then(emitFix);
      return fixes.subscribe(listener);
    },

    getPosition: () => settings.get('position') ?? null,
    /** Moves the phone, and tells `watchFixes` listeners. See also `services.movePhone`. */
    setPosition({ lat, lng, accuracyM = DEFAULT_ACCURACY_M, recordedAt }) {
      const time = new Date(recordedAt ?? Date.now());
      settings.set('position', { lat, lng, accuracyM, recordedAt: time.toISOString() });
      emitFix();
    },
    setSignal(hasSignal) {
      location.hasSignal = hasSignal;
    },
    isSwitchOn: () => settings.get('isLocationEnabled') ?? true,
    /** Sets the phone's Location switch. As in Android's quick settings, it emits no event. */
    setSwitchOn(isOn) {
      settings.set('isLocationEnabled', isOn);
    },
    readFix() {
      const position = location.getPosition();
      const hasFix = position && location.hasSignal && canLocate();
      return hasFix ? { ...position, recordedAt: new Date().toISOString() } : null;
    },
    isWatching: fixes.hasListeners,
    resetProcessState: fixes.removeListeners,
  };

  function canLocate() {
    return location.isSwitchOn() && permissions.isGranted('location');
  }

  function emitFix() {
    const fix = location.readFix();
    if (fix) {
      fixes.emit(fix);
    }
  }

  return location;
}
