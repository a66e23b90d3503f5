import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  pid: number;
  /** The first group of the line that matched `readyPattern`. */
  readyValue: string;
  /** Resolves with the exit code, or null if the signal ended the process. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a child process, and resolves when a line of its output matches `readyPattern`. */
export function startServerProcess(
  command: string,
  args: string[],
  { env, readyPattern }: { env?: NodeJS.ProcessEnv; readyPattern: RegExp },
): Promise<ServerProcess> {
  const child = spawn(command, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  function stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`${command} exited with code ${String(code)}`)));
    createInterface(child.stdout).on('line', (line) => {
      const match = readyPattern.exec(line);
      if (match && child.pid) resolve({ pid: child.pid, readyValue: match[1] ?? '', stopProcess });
    });
  });
}
