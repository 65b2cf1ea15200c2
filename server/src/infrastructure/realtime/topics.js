// A socket subscribes to topics, and a frame is addressed to topics.
export const STAFF_TOPIC = 'staff';
export const DEVICES_TOPIC = 'devices';

export const getDeviceTopic = (deviceId) => `device:${deviceId}`;
export const getCampusTopic = (campusId) => `campus:${campusId}`;
export const getSessionTopic = (sessionId) => `session:${sessionId}`;
export const getWatcherTopic = (walkId) => `watcher:${walkId}`;

export function listDeviceTopics({ id, campusId, extraCampusIds }) {
  return [DEVICES_TOPIC, getDeviceTopic(id), ...[campusId, ...extraCampusIds].map(getCampusTopic)];
}

/** Returns the topics that see a device's record: staff, and the device unless `deviceId` is null. */
export function listRecordTopics(deviceId) {
  return deviceId ? [STAFF_TOPIC, getDeviceTopic(deviceId)] : [STAFF_TOPIC];
}
