// Usage: npm run check:vectors -- DIRECTORY
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { VECTOR_CHECKS, type VectorCheck } from './vector-checks';

const vectorFileSchema = z.object({ tests: z.array(z.unknown()).min(1, 'tests is empty') });

/** Returns the number of vectors. Throws at the first that fails. */
function checkFile(path: string, checkVector: VectorCheck): number {
  const { tests } = vectorFileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  for (const [index, vector] of tests.entries()) {
    try {
      checkVector(vector);
    } catch (cause) {
      throw new Error(`tests[${index}]: ${describeError(cause)}`, { cause });
    }
  }
  return tests.length;
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run check:vectors -- DIRECTORY');
  process.exit(1);
}

for (const [fileName, checkVector] of Object.entries(VECTOR_CHECKS)) {
  try {
    console.log(`PASS ${fileName}: ${checkFile(join(directory, fileName), checkVector)} vectors`);
  } catch (error) {
    console.error(`FAIL ${fileName}: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
