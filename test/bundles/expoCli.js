import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

export const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  SERVER_URL: 'https://safety.example.edu',
  BUNDLE_ID: 'edu.example.quadlight',
  ANDROID_MAPS_API_KEY: 'map-key',
  GOOGLE_SERVICES_FILE: './google-services.json',
};

async function runTool(toolName, cliArguments) {
  const { stdout } = await promisify(execFile)('npx', [toolName, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...RELEASE_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Runs Expo's CLI on a release build of the phone app, and resolves to its standard output. */
export function runExpo(cliArguments) {
  return runTool('expo', cliArguments);
}

/** Runs Expo's autolinking CLI, and resolves to its parsed output. */
export async function runAutolinking(cliArguments) {
  return JSON.parse(await runTool('expo-modules-autolinking', [...cliArguments, '--json']));
}
