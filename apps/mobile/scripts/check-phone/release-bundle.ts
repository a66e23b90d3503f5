import path from 'node:path';
import { z } from 'zod';
import { getPackageDirectory, runCommand, runReactNativeScript } from './commands';
import { readText } from './files';

const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};
const host = `${process.platform}-${process.arch}`;
const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

export const hasHermesCompiler = host in HERMESC_DIRECTORIES;

export function checkReleaseBundle(
  appDirectory: string,
  outputDirectory: string,
  platform: 'android' | 'ios',
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  // The options that Gradle and Xcode pass for a Hermes release build.
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
  };
  runReactNativeScript('cli.js', ['bundle', ...Object.entries(options).flat()], appDirectory);
  compileBundle(bundlePath);

  const { sources } = sourceMapSchema.parse(JSON.parse(readText(sourceMapPath)));
  return findDevModules(sources, appDirectory).map(
    (source) => `${source} is in the release bundle`,
  );
}

export function compileBundle(bundlePath: string): void {
  const directory = HERMESC_DIRECTORIES[host];
  if (!directory) {
    console.warn(`skip  Hermes bytecode: hermes-compiler has no binary for ${host}`);
    return;
  }
  const hermesc = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    directory,
    'hermesc',
  );
  // Finding unsupported syntax needs no optimization, which takes most of the compile time.
  runCommand(hermesc, ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

/** Finds the modules from the `dev/` directory of any workspace. */
export function findDevModules(sources: string[], appDirectory: string): string[] {
  return sources.filter((source) => {
    const segments = path.relative(appDirectory, source).split(path.sep);
    return segments.includes('dev') && !segments.includes('node_modules');
  });
}
