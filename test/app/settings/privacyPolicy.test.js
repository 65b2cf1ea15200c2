import { RESPONDER_LINK_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { fillPrivacyPolicy } from '@quadlight/common/privacyPolicy.js';
import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  RETENTION_PERIODS_MS,
  RETENTION_SETTINGS,
} from '../../../server/src/records/retention/periods.js';
import policiesByLanguage from '../../../src/locales/privacyPolicy.json';

const POLICY_PATHS = { en: 'PRIVACY_POLICY.md', es: 'docs/PRIVACY_POLICY.es.md' };
const YEAR_MS = 365 * DAY_MS;
const UNITS_MS = {
  hour: HOUR_MS,
  hora: HOUR_MS,
  day: DAY_MS,
  día: DAY_MS,
  year: YEAR_MS,
  año: YEAR_MS,
};
const PERIOD_PATTERN = new RegExp(`(\\d+)\\s(${Object.keys(UNITS_MS).join('|')})`, 'g');

const DISTRICT = {
  tipRetentionMonths: 84,
  chatRetentionMonths: 36,
  helpRequestRetentionMonths: 60,
};

const SECTIONS = [
  { en: 'Alerts you received', es: 'Alertas que recibiste', recordTypes: ['alertReceipts'] },
  { en: 'Your answers', es: 'Tus respuestas', recordTypes: ['checkIns'] },
  { en: 'Share Location', es: 'Compartir ubicación', recordTypes: ['shareEvents'] },
  { en: 'Friend Walk', es: 'Recorrido', recordTypes: ['walkPoints', 'walks'] },
  { en: 'Tips', es: 'Reportes', recordTypes: ['tips', 'deletedTips'] },
  { en: 'Chat', es: 'Chat', recordTypes: ['chatMessages'] },
  {
    en: 'Help requests',
    es: 'Solicitudes de ayuda',
    recordTypes: ['helpRequestPoints', 'helpRequests'],
    linkDurationsMs: [RESPONDER_LINK_DURATION_MS],
  },
  { en: 'The log of an emergency', es: 'La bitácora', recordTypes: ['incidentLogEntries'] },
  { en: 'Staff activity log', es: 'Registro de actividad', recordTypes: ['auditEntries'] },
];

function readPolicy(language) {
  return readFileSync(path.join(__dirname, '../../..', POLICY_PATHS[language]), 'utf8');
}

function getPeriodMs(recordType) {
  const monthCount = DISTRICT[RETENTION_SETTINGS[recordType]];
  return monthCount ? (monthCount / 12) * YEAR_MS : RETENTION_PERIODS_MS[recordType];
}

function listStatedPeriodsMs(policy, heading) {
  const section = policy.split(/^#+ /m).find((text) => text.startsWith(heading));
  return Array.from(section.matchAll(PERIOD_PATTERN), ([, count, unit]) => count * UNITS_MS[unit]);
}

describe.each(Object.keys(POLICY_PATHS))('the policy in "%s"', (language) => {
  test('is the one in the app (regenerate it with node dev/assets/privacyPolicy.js)', () => {
    expect(policiesByLanguage[language]).toBe(readPolicy(language));
  });

  test.each(SECTIONS)("states the server's periods under $en", (section) => {
    const policy = fillPrivacyPolicy(readPolicy(language), DISTRICT, language);

    expect(listStatedPeriodsMs(policy, section[language])).toEqual([
      ...(section.linkDurationsMs ?? []),
      ...section.recordTypes.map(getPeriodMs),
    ]);
  });

  test('states no period of a district that the phone has not loaded', () => {
    const policy = fillPrivacyPolicy(readPolicy(language), null, language);

    expect(listStatedPeriodsMs(policy, 'Chat')).toEqual([]);
  });
});

test('every record type that the server keeps for a period has a section', () => {
  const retainedTypes = Object.keys({ ...RETENTION_PERIODS_MS, ...RETENTION_SETTINGS }).filter(
    (recordType) => getPeriodMs(recordType) > 0
  );

  expect(SECTIONS.flatMap((section) => section.recordTypes).sort()).toEqual(retainedTypes.sort());
});
