const UNDETERMINED_PERMISSION = { status: 'undetermined', canAskAgain: true };
const DEFAULT_DETAILS = {
  notifications: { isEmergencyMuted: false },
  location: { isApproximate: false },
};

/** `states` is a Map by permission name. The user allows each prompt, unless told otherwise. */
export function createFakePermissions(states) {
  const promptAnswers = new Map();

  const permissions = {
    /** The name of each permission that the app requested, in order. */
    requestedNames: [],
    settingsOpenCount: 0,

    getPermission: async (name) => permissions.readPermission(name),
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      const { status, canAskAgain } = permissions.readPermission(name);
      if (status !== 'granted' && canAskAgain) {
        permissions.setPermission(name, promptAnswers.get(name) ?? 'granted');
      }
      return permissions.readPermission(name);
    },
    async openSettings() {
      permissions.settingsOpenCount += 1;
    },

    readPermission: (name) => ({
      ...DEFAULT_DETAILS[name],
      ...(states.get(name) ?? UNDETERMINED_PERMISSION),
    }),
    isGranted: (name) => permissions.readPermission(name).status === 'granted',
    /** Simulates a change in the system settings. As on a phone, it emits no event. */
    setPermission(name, status, details) {
      states.set(name, { status, canAskAgain: status !== 'denied', ...details });
    },
    setPromptAnswer(name, status) {
      promptAnswers.set(name, status);
    },
  };
  return permissions;
}
