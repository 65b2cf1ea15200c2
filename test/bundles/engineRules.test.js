import { ESLint } from 'eslint';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PROJECT_DIRECTORY } from './expoCli.js';

const MISSING_IN_HERMES = [
  'items.toSorted()',
  'Object.groupBy(items, getKey)',
  'Map.groupBy(items, getKey)',
  'Array.fromAsync(items)',
  'Iterator.from(items)',
  'itemsById.values().map(getKey)',
];
const MISSING_IN_SAFARI = [
  'AbortSignal.timeout(1)',
  'crypto.randomUUID()',
  'items.at(-1)',
  'Object.hasOwn(item, key)',
  'structuredClone(item)',
  '/(?<=a)b/.test(text)',
];

const REJECTED_SOURCES_BY_PATH = {
  'src/example.js': [...MISSING_IN_HERMES, 'new Intl.ListFormat()'],
  'common/example.js': [...MISSING_IN_HERMES, ...MISSING_IN_SAFARI, 'new Intl.ListFormat()'],
  'web/src/watcher/example.js': MISSING_IN_SAFARI,
};
const ACCEPTED_SOURCES_BY_PATH = {
  'src/example.js': ['items.at(-1)'],
  'common/example.js': ['Object.values(item).map(getKey)', '[...itemsById.values()].map(getKey)'],
  'web/src/console/example.js': ['items.toSorted()'],
};

const eslint = new ESLint({
  cwd: PROJECT_DIRECTORY,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function lintSource(source, filePath) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

for (const [filePath, sources] of Object.entries(REJECTED_SOURCES_BY_PATH)) {
  for (const source of sources) {
    test(`ESLint rejects ${source} in ${filePath}`, async () => {
      assert.match(await lintSource(source, filePath), /Hermes|Safari/);
    });
  }
}

for (const [filePath, sources] of Object.entries(ACCEPTED_SOURCES_BY_PATH)) {
  for (const source of sources) {
    test(`ESLint accepts ${source} in ${filePath}`, async () => {
      assert.equal(await lintSource(source, filePath), '');
    });
  }
}
