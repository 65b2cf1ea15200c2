/** Resolves to `{id, device}`. `label` is also the push token, so it has no spaces. */
export async function enrollDutyDevice(server, label = 'Patrol') {
  const device = await server.registerDevice({ pushToken: label, platform: 'android' });
  const { id, code } = (await server.admin.post('/staff/duty-devices', { label })).body;
  await device.post('/device/test-enrollment', { code });
  return { id, device };
}

export function putEscalationSteps(server, ...steps) {
  return server.admin.put('/staff/escalation-steps', { steps });
}
