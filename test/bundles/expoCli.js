import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  SERVER_URL: 'https://safety.example.edu',
  BUNDLE_ID: 'edu.example.quadlight',
  ANDROID_MAPS_API_KEY: 'map-key',
};

/** Runs Expo's CLI on a release build of the phone app, and resolves to its standard output. */
export async function runExpo(cliArguments) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...cliArguments], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...RELEASE_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}
