import sequencerModule from '@jest/test-sequencer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ALL_PRESETS_PATH_PATTERN = /^test\/(acceptance|app\/adapters|app\/ui)\//;
// createRelayPush reads Platform.OS for its caller.
const PLATFORM_USE_PATTERN = /\b(Platform|createRelayPush)\b/;

// With an empty cache, workers that render the app together would each transform all of it. So the
// file that opens every screen starts first, and the other workers start with the adapters.
const LEADING_PATH_PATTERNS = [/\/app\/ui\/largeText\.test\.js$/, /\/app\/adapters\//];

function getRank(test) {
  const index = LEADING_PATH_PATTERNS.findIndex((pattern) => pattern.test(test.path));
  return index === -1 ? LEADING_PATH_PATTERNS.length : index;
}

function isSelected(test, allTests) {
  const relativePath = path.relative(test.context.config.rootDir, test.path);
  const readsPlatform = PLATFORM_USE_PATTERN.test(readFileSync(test.path, 'utf8'));
  if (ALL_PRESETS_PATH_PATTERN.test(relativePath) || readsPlatform) {
    return true;
  }
  // One entry for each preset that --selectProjects leaves.
  const testsOfFile = allTests.filter((otherTest) => otherTest.path === test.path);
  const [hashByte] = createHash('sha256').update(relativePath).digest();
  return test === testsOfFile[hashByte % testsOfFile.length];
}

/**
 * Runs adapters, shared UI, acceptance checks and files that read `Platform` under both presets.
 * Any other file runs under one preset, chosen by a hash of its path.
 */
export default class PresetSequencer extends sequencerModule.default {
  sort(tests) {
    const selectedTests = tests.filter((test) => isSelected(test, tests));
    return super.sort(selectedTests).sort((first, second) => getRank(first) - getRank(second));
  }
}
