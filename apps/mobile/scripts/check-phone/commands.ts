import { execFileSync } from 'node:child_process';
import path from 'node:path';

export function getPackageDirectory(name: string): string {
  return path.dirname(require.resolve(`${name}/package.json`));
}

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runCommand(executable: string, args: string[], cwd?: string): string {
  return execFileSync(executable, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNativeScript(script: string, args: string[], appDirectory: string): string {
  const scriptPath = path.join(getPackageDirectory('react-native'), script);
  return runCommand(process.execPath, [scriptPath, ...args], appDirectory);
}
