import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

const PHONES_PER_WORKER = 32_000;

const guide = await readFile('docs/deployment.md', 'utf8');

function getDirectiveValue(name) {
  return Number(guide.match(new RegExp(`${name} (\\d+);`))[1]);
}

test('the nginx recipe allows a client and an upstream connection for each phone', () => {
  assert.ok(getDirectiveValue('worker_connections') > 2 * PHONES_PER_WORKER);
});

test('the nginx recipe allows a file descriptor for each connection', () => {
  assert.ok(getDirectiveValue('worker_rlimit_nofile') > getDirectiveValue('worker_connections'));
});
