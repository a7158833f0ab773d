import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const ENTRY_POINT_PATH = join(import.meta.dirname, '../../src/main.ts');
const STARTUP_TIMEOUT_MS = 50_000;

/**
 * Runs the production entry point with only `variables` as its environment, by default on a free port.
 * Resolves once it listens, and rejects with its exit status and standard error if it exits before that.
 */
export async function startServerProcess(variables) {
  const child = spawn(process.execPath, [ENTRY_POINT_PATH], { env: { PORT: '0', ...variables } });
  const stderrPromise = text(child.stderr);
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  const startupTimer = setTimeout(() => child.kill('SIGKILL'), STARTUP_TIMEOUT_MS);

  const logLines = [];
  const listening = Promise.withResolvers();
  createInterface(child.stdout).on('line', (line) => {
    logLines.push(line);
    const match = /Server listening at ([^"]+)/.exec(line);
    if (match) listening.resolve(match[1]);
  });
  exitCodePromise.then(async (exitCode) =>
    listening.reject(new Error(`server exited with status ${exitCode}: ${await stderrPromise}`)),
  );

  return {
    url: await listening.promise.finally(() => clearTimeout(startupTimer)),
    pid: child.pid,
    getLogEntries: () => logLines.map((line) => JSON.parse(line)),
    /** Resolves to the exit status, which is null after SIGKILL. */
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}
