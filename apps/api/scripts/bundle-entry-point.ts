import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Writes one file that runs without node_modules. Paths are relative to the workspace. */
export async function bundleEntryPoint(entryPoint: string, outputPath: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: [entryPoint],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The bundled CommonJS dependencies load Node's own modules with `require`.
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
  });
}
