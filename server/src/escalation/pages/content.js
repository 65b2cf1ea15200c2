// What a page says. A lock screen and a mail gateway show it, so it holds nothing that a member
// or another system wrote.
import { getProximity } from '@quadlight/common/proximity.js';
import { formatCount } from '@quadlight/common/text.js';

const MAX_LINE_COUNT = 5;

/** Most urgent first. `getPath` returns an alarm's path in the console. */
const ALARM_TYPES = {
  helpRequest: {
    labels: { en: 'Help request', es: 'Solicitud de ayuda' },
    noun: 'unacknowledged help request',
    getPath: (id) => `/?request=${id}`,
  },
  walk: {
    labels: { en: 'Flagged walk', es: 'Recorrido marcado' },
    noun: 'flagged walk',
    getPath: (id) => `/?walk=${id}`,
  },
  capDraft: {
    labels: { en: 'Incoming emergency', es: 'Emergencia entrante' },
    noun: 'incoming emergency alert',
    getPath: (id) => `/alerts/drafts/${id}`,
  },
  chat: {
    labels: { en: 'Urgent chat', es: 'Chat urgente' },
    noun: 'urgent chat',
    getPath: (id) => `/chats/${id}`,
  },
  tip: {
    labels: { en: 'Urgent tip', es: 'Reporte urgente' },
    noun: 'urgent tip',
    getPath: () => '/tips',
  },
};

const PHRASES = {
  en: {
    offCampus: 'off campus',
    formatNear: (name) => `near ${name}`,
    formatRest: (count) => `and ${count} more`,
    instruction: 'Nobody has acknowledged this. Tap to open it.',
  },
  es: {
    offCampus: 'fuera del campus',
    formatNear: (name) => `cerca de ${name}`,
    formatRest: (count) => `y ${count} más`,
    instruction: 'Nadie ha respondido. Toca para abrir.',
  },
};

function listLocationParts(alarm, districtMap, { offCampus, formatNear }) {
  const proximity = Number.isFinite(alarm.lat) && getProximity(alarm, districtMap);
  if (!proximity) {
    const campuses = districtMap.campuses.filter(({ id }) => alarm.campusIds.includes(id));
    return campuses.map(({ name }) => name);
  }
  const { buildingName, campusName } = proximity;
  if (proximity.isCampusUncertain) {
    return [formatNear(campusName)];
  }
  if (buildingName) {
    return [proximity.isInsideBuilding ? buildingName : formatNear(buildingName), campusName];
  }
  return [proximity.isOnCampus ? campusName : offCampus];
}

/** Returns lines such as "Help request, Library, North Campus (12)", the most frequent first. */
function listLines(alarms, districtMap, language) {
  const phrases = PHRASES[language];
  const countsByLine = new Map();
  for (const alarm of alarms) {
    const label = ALARM_TYPES[alarm.type].labels[language];
    const line = [label, ...listLocationParts(alarm, districtMap, phrases)].join(', ');
    countsByLine.set(line, (countsByLine.get(line) ?? 0) + 1);
  }
  const listedEntries = [...countsByLine]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_LINE_COUNT);
  const restCount = listedEntries.reduce((total, [, count]) => total - count, alarms.length);
  const lines = listedEntries.map(([line, count]) => (count > 1 ? `${line} (${count})` : line));
  return restCount > 0 ? [...lines, phrases.formatRest(restCount)] : lines;
}

function listCounts(alarms) {
  return Object.entries(ALARM_TYPES).flatMap(([type, { noun }]) => {
    const count = alarms.filter((alarm) => alarm.type === type).length;
    return count > 0 ? formatCount(count, noun) : [];
  });
}

function createMail(subjectParts, lines, url) {
  return {
    subject: `Quadlight needs a dispatcher: ${subjectParts.join(', ')}`,
    text: `${lines.join('\n')}\n\n${url}\n`,
  };
}

function createSingleContent(alarm, { districtMap, consoleUrl }) {
  const url = consoleUrl + ALARM_TYPES[alarm.type].getPath(alarm.id);
  const [title] = listLines([alarm], districtMap, 'en');
  const [spanishTitle] = listLines([alarm], districtMap, 'es');
  const translations = { es: { title: spanishTitle, body: PHRASES.es.instruction } };
  const locationParts = listLocationParts(alarm, districtMap, PHRASES.en);
  return {
    push: { title, body: PHRASES.en.instruction, translations, url },
    mail: createMail([...listCounts([alarm]), ...locationParts], [title], url),
  };
}

function createSummaryContent(alarms, { districtMap, consoleUrl }) {
  const counts = listCounts(alarms);
  const lines = listLines(alarms, districtMap, 'en');
  const translations = {
    es: {
      title: `${alarms.length} alarmas sin respuesta`,
      body: listLines(alarms, districtMap, 'es').join('\n'),
    },
  };
  return {
    push: { title: counts.join(', '), body: lines.join('\n'), translations, url: consoleUrl },
    mail: createMail(counts, lines, consoleUrl),
  };
}

/** Returns the `{push, mail}` of a page. `settings` is `{districtMap, consoleUrl}`. */
export function createPageContent(alarms, settings) {
  return alarms.length === 1
    ? createSingleContent(alarms[0], settings)
    : createSummaryContent(alarms, settings);
}
