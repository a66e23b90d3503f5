import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import { runReactNativeScript } from './commands';
import { readText } from './files';

const manifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) });
const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

type Autolinking = z.infer<typeof autolinkingSchema>;

export function checkAutolinking(appDirectory: string): string[] {
  const output = runReactNativeScript('cli.js', ['config'], appDirectory);
  return findUnlinkedDependencies(appDirectory, autolinkingSchema.parse(JSON.parse(output)));
}

export function findUnlinkedDependencies(appDirectory: string, autolinking: Autolinking): string[] {
  const manifestPath = path.join(appDirectory, 'package.json');
  const { dependencies } = manifestSchema.parse(JSON.parse(readText(manifestPath)));
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native' && hasNativeCode(name, manifestPath))
    .flatMap((name) =>
      ['android', 'ios']
        .filter((platform) => !autolinking.dependencies[name]?.platforms[platform])
        .map((platform) => `${name} is not autolinked on ${platform}`),
    );
}

function hasNativeCode(name: string, manifestPath: string): boolean {
  // Not every package exports its package.json, so `require.resolve` cannot locate it.
  const searchPaths = createRequire(manifestPath).resolve.paths(name) ?? [];
  const directory = searchPaths.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  if (!directory) throw new Error(`dependency ${name} is not installed`);
  return readdirSync(directory).some((entry) => entry.endsWith('.podspec'));
}
