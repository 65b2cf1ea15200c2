import { existsSync } from 'node:fs';
import path from 'node:path';

// In order of preference. The headless shell opens a page with a third of the full browser's CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns the options of Playwright's `chromium.launch` for the machine's own Chromium. */
export function getChromiumLaunchOptions(extraArguments = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...extraArguments,
    ],
  };
}
