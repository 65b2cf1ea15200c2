import { DEMO_CAMPUSES, DEMO_DISTRICT } from './campuses.js';
import { createCampus } from '../../server/src/directory/campuses/service.js';
import { saveDistrict } from '../../server/src/directory/district/service.js';
import { insertRow } from '../../server/src/infrastructure/database/rows.js';
import { hashPassword } from '../../server/src/staff/sessions/passwords.js';
import { ADMIN_LOGIN, DISPATCHER_LOGIN } from '../logins.js';

const CAMPUS_SERVICES = [
  {
    name: 'Security desk',
    description: 'Lockouts',
    translations: { es: { name: 'Oficina de seguridad', description: 'Apertura de puertas' } },
    lastDigit: 2,
  },
  {
    name: 'Safety escort',
    description: 'After dark',
    translations: { es: { name: 'Acompañamiento', description: 'De noche' } },
    lastDigit: 3,
  },
  {
    name: 'Counseling',
    description: 'Confidential',
    translations: { es: { name: 'Consejería', description: 'Confidencial' } },
    lastDigit: 4,
  },
];

// Tests seed a database each, and the hash is slow by design.
let passwordHash;

export async function seedStaffUsers({ pool, secondFactor }) {
  passwordHash ??= await hashPassword(ADMIN_LOGIN.password);
  const insertStaffUser = ({ email }, name, role) =>
    insertRow(pool, 'staff_users', {
      email,
      name,
      role,
      passwordHash,
      totpSecret: secondFactor.createSecret(),
    });
  return {
    admin: await insertStaffUser(ADMIN_LOGIN, 'Avery Chen', 'admin'),
    dispatcher: await insertStaffUser(DISPATCHER_LOGIN, 'Dana Ortiz', 'dispatcher'),
  };
}

export async function seedDistrict(context, admin) {
  await saveDistrict(context, admin, DEMO_DISTRICT);
  for (const campus of DEMO_CAMPUSES) {
    await createCampus(context, admin, { ...campus, mailingLists: [`${campus.id}@example.edu`] });
    for (const { lastDigit, ...contact } of CAMPUS_SERVICES) {
      await insertRow(context.pool, 'contacts', {
        ...contact,
        campusId: campus.id,
        kind: 'nonEmergency',
        phone: `${campus.policePhone.slice(0, -1)}${lastDigit}`,
      });
    }
  }
}
