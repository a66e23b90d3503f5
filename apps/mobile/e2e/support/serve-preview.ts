import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type InlineConfig, preview } from 'vite';

/** Playwright's global set-up: builds the preview, serves it at PREVIEW_URL, returns the teardown. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'alcove-preview-'));
  const config: InlineConfig = {
    configFile: fileURLToPath(new URL('../../dev/preview/vite.config.mts', import.meta.url)),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    // A window reuses its compiled code only for a script that is still in its cache.
    preview: { port: 0, headers: { 'Cache-Control': 'max-age=3600' } },
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
