import { bundleEntryPoint } from './bundle-entry-point';

await bundleEntryPoint('src/main.ts', 'dist/main.js');
await bundleEntryPoint('src/organizations/cli.ts', 'dist/org.js');
