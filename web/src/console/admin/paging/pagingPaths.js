export const DUTY_DEVICES_PATH = '/staff/duty-devices';
export const STEPS_PATH = '/staff/escalation-steps';

/** What a change of a duty phone or a step, or a test page, can affect. */
export const PAGING_PATHS = [DUTY_DEVICES_PATH, STEPS_PATH, '/staff/status', '/staff/setup'];
