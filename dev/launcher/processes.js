import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const ROOT_URL = new URL('../..', import.meta.url);
// Hides Expo's and React's routine output, which would scroll the printed URLs off the screen.
const HIDDEN_LINE_PATTERN =
  /^\s*$|^(Starting (project|Metro)|Waiting on|Logs for|Development-level|Performance opt)|DevTools|appParams|rootTag/;

const runningChildren = new Set();
let isStopping = false;

/** Stops every process that `startProcess` started, then exits with `exitCode`. */
export async function stopProcesses(exitCode) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(
    [...runningChildren].map((child) => {
      child.kill();
      return once(child, 'exit');
    })
  );
  process.exit(exitCode);
}

/**
 * Runs `command`, a list of words, and prints its output under `label`. The end of one process
 * stops all the others.
 */
export function startProcess({ label, command: [program, ...programArguments], environment }) {
  const child = spawn(program, programArguments, {
    cwd: ROOT_URL,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  runningChildren.add(child);

  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (!isStopping && !HIDDEN_LINE_PATTERN.test(line)) {
        console.log(`[${label}] ${line}`);
      }
    });
  }
  child.on('exit', () => runningChildren.delete(child));
  child.on('close', (exitCode) => stopProcesses(exitCode ?? 1));
}
