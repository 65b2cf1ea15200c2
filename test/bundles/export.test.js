import { PLATFORMS } from '@quadlight/common/enums.js';
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { runExpo } from './expoCli.js';

const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|server|web|node_modules\/react-native-web)\//;

// The Hermes compiler has no build for Linux on Arm.
const IS_BYTECODE_UNAVAILABLE = process.platform === 'linux' && process.arch !== 'x64';

let outputDirectory;

async function readJson(relativePath) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

async function getBundlePath(platform) {
  return (await readJson('metadata.json')).fileMetadata[platform].bundle;
}

before(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'quadlight-export-'));
  const bytecodeOptions = IS_BYTECODE_UNAVAILABLE ? ['--no-bytecode'] : [];
  await runExpo(['export', ...bytecodeOptions, '--source-maps', '--output-dir', outputDirectory]);
});

after(() => rm(outputDirectory, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the real adapters and no development code`, async () => {
    const { sources } = await readJson(`${await getBundlePath(platform)}.map`);

    assert.ok(sources.includes('/src/adapters/createServices.js'));
    assert.deepEqual(
      sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
      []
    );
  });

  test(`the ${platform} bytecode is under 6 MB`, { skip: IS_BYTECODE_UNAVAILABLE }, async () => {
    const bundlePath = await getBundlePath(platform);
    const { length: sizeBytes } = await readFile(path.join(outputDirectory, bundlePath));

    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(sizeBytes < MAX_BYTECODE_SIZE_BYTES, `sizeBytes is ${sizeBytes}`);
  });
}
