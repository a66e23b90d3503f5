import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';
import { createWorkletsPlugin } from './worklets-plugin.mjs';

// React Native libraries ship their browser code in .web.js files, and JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const workletsPlugin = createWorkletsPlugin(resolvePath('../../node_modules/.cache/worklets'));

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => {
  const { PORT: apiPort = '3000' } = loadEnv(mode, resolvePath('../../../..'), 'PORT');
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };

  return {
    root: resolvePath('.'),
    appType: 'mpa',
    clearScreen: false,
    define: { ...define, DEFAULT_SERVER_URL: JSON.stringify(`http://127.0.0.1:${apiPort}`) },
    plugins: [react(), workletsPlugin],
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes, input: ['index.html', 'device.html'].map(resolvePath) },
    },
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
  };
});
