// Checks what can be checked of the Android and iOS builds without their SDKs.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './autolinking';
import { checkGradleProject } from './gradle-project';
import { checkReleaseBundle } from './release-bundle';
import { checkSyntax } from './syntax';
import { checkTurboModules } from './turbo-modules';
import { checkXcodeProject } from './xcode-project';

/** Returns one line for each problem. */
type Check = () => string[];

const appDirectory = path.resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'alcove-check-phone-'));

const checks: Record<string, Check> = {
  'Kotlin and Swift syntax': () => checkSyntax(appDirectory),
  'Gradle project': () => checkGradleProject(appDirectory),
  'Xcode project': () => checkXcodeProject(appDirectory),
  Autolinking: () => checkAutolinking(appDirectory),
  'Codegen and Turbo modules': () => checkTurboModules(appDirectory, outputDirectory),
  'Android release bundle': () => checkReleaseBundle(appDirectory, outputDirectory, 'android'),
  'iOS release bundle': () => checkReleaseBundle(appDirectory, outputDirectory, 'ios'),
};

function runCheck(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    // Codegen prints its errors on the standard output.
    const output = error instanceof Error && 'stdout' in error ? [String(error.stdout)] : [];
    return [String(error), ...output];
  }
}

for (const [name, check] of Object.entries(checks)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'}  ${name}`);
  for (const problem of problems) console.log(`      ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
rmSync(outputDirectory, { recursive: true });
