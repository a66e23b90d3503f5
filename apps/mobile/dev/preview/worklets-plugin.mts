import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { transformAsync, type ParserOptions } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

// Reanimated's own modules run in a browser without the plugin. Its callers need their closures.
const WORKLET_MODULE_PATHS = [
  /\/apps\/mobile\/src\/.+\.tsx?$/,
  /\/(@gorhom\/bottom-sheet|react-native-(gesture-handler|keyboard-controller|zoom-toolkit))\/.+\.js$/,
];
const WORKLET_USAGE = /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/;
const PARSER_PLUGINS_BY_EXTENSION: Record<string, ParserOptions['plugins']> = {
  '.js': ['jsx'],
  '.ts': ['typescript'],
  '.tsx': ['typescript', 'jsx'],
};

/**
 * Runs the worklets Babel plugin, as Metro does. Without it, animations fail silently. Babel takes
 * most of a build's time, so its output is cached by content in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_MODULE_PATHS, code: WORKLET_USAGE },
      async handler(source, filename) {
        const cacheKey = createHash('sha256').update(workletsPackage.version).update(source);
        const cachePath = join(cacheDirectory, cacheKey.digest('hex'));
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${crypto.randomUUID()}`;
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(temporaryPath, await compileWorklets(source, filename));
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}

async function compileWorklets(source: string, filename: string): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: PARSER_PLUGINS_BY_EXTENSION[extname(filename)] },
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
    ],
  });
  return result?.code ?? source;
}
