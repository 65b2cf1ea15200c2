import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../../../src/locales/en.json';
import es from '../../../src/locales/es.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const KEY_USE_PATTERN = /(?:\bt\(|showToast\(store, )'([\w.]+)'/g;

function listEntries(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listEntries(child, [...keyPath, key]));
}

function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    listEntries(locale).map(([key, text]) => [key, (text.match(/\{\{.*?\}\}/g) ?? []).sort()])
  );
}

test('Spanish has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test('no text is blank', () => {
  expect(listEntries({ en, es }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every key that the source spells out exists', () => {
  const definedKeys = listEntries(en).map(([key]) => `${key.replace(/_(one|other)$/, '')}.`);
  const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(KEY_USE_PATTERN), (match) => match[1]));

  const missingKeys = usedKeys.filter(
    (usedKey) => !definedKeys.some((key) => key.startsWith(`${usedKey}.`))
  );

  expect(usedKeys).toContain('common.cancel');
  expect(missingKeys).toEqual([]);
});
